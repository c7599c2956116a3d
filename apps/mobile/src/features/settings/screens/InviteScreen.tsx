import { inviteInput, role } from '@hiredeck/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOnlineWrite } from '@/api';
import { FormSegmented, FormText } from '@/components/FormFields';
import { FormPage } from '@/components/FormPage';
import { goBack } from '@/lib/goBack';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const form = useForm({ resolver: zodResolver(inviteInput), defaultValues: { email: '', role: 'member' } });
  const invite = useOnlineWrite('createInvite', { form, onSuccess: () => goBack('/members') });
  return (
    <FormPage
      title={t('invite.title')}
      submitLabel={t('invite.submit')}
      backTo="/members"
      dirty={form.formState.isDirty}
      busy={invite.isPending}
      onSubmit={() => void form.handleSubmit((body) => invite.mutate({ body }))()}
    >
      <FormText
        control={form.control}
        name="email"
        kind="email"
        label={t('invite.email')}
        hint={t('invite.emailHint')}
      />
      <FormSegmented
        control={form.control}
        name="role"
        label={t('invite.role')}
        hint={t('invite.roleHint')}
        options={role.options.map((value) => ({ value, label: t(`role.${value}`) }))}
      />
    </FormPage>
  );
}
