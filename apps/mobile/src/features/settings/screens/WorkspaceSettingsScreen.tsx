import { workspaceChanges, workspaceInput } from '@hiredeck/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOnlineWrite } from '@/api';
import { FormPage } from '@/components/FormPage';
import { TextField } from '@/components/TextField';
import { goBack } from '@/lib/goBack';
import { useAccount, useMayCall } from '@/session';
import { WorkspaceFields, type WorkspaceValues } from '@/subjects/workspace/WorkspaceFields';

export function WorkspaceSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { name, time_zone, country, rejection_reasons: saved } = useAccount().workspace;
  const form = useForm<WorkspaceValues>({
    resolver: zodResolver(workspaceInput),
    defaultValues: { name, time_zone, country },
  });
  const [typedReasons, setTypedReasons] = useState(saved.join('\n'));
  const change = useOnlineWrite('changeWorkspace', { form, onSuccess: () => goBack('/me') });
  const mayChange = useMayCall('changeWorkspace');
  if (!mayChange) return <Redirect href="/me" />;

  const rejection_reasons = [...new Set(typedReasons.split('\n').map((line) => line.trim()))].filter(Boolean);
  const problem = workspaceChanges.safeParse({ rejection_reasons }).error?.issues[0]?.message;
  const save = (values: WorkspaceValues): void => {
    if (!problem) change.mutate({ body: { ...values, rejection_reasons } });
  };
  return (
    <FormPage
      title={t('workspace.title')}
      backTo="/me"
      dirty={form.formState.isDirty || typedReasons !== saved.join('\n')}
      busy={change.isPending}
      onSubmit={() => void form.handleSubmit(save)()}
    >
      <WorkspaceFields control={form.control} />
      <TextField
        multiline
        label={t('workspace.reasons')}
        hint={t('workspace.reasonsHint')}
        value={typedReasons}
        error={problem}
        onChangeText={setTypedReasons}
      />
    </FormPage>
  );
}
