import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage } from '@/components/FormPage';
import { Text } from '@/components/Text';
import { WorkspaceFields } from '@/subjects/workspace/WorkspaceFields';
import { useWorkspaceForm } from '../hooks/useWorkspaceForm';

export function NewWorkspaceScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { form, submit, busy } = useWorkspaceForm(() => router.dismissTo('/'));
  return (
    <FormPage
      title={t('workspace.another')}
      submitLabel={t('workspace.submit')}
      dirty={form.formState.isDirty}
      busy={busy}
      onSubmit={submit}
    >
      <Text tone="soft">{t('workspace.message')}</Text>
      <WorkspaceFields control={form.control} onSubmit={submit} />
    </FormPage>
  );
}
