import type { Invite } from '@hiredeck/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineWrite } from '@/api';
import { askToConfirm } from '@/components/confirm';
import { LinkRow, RowGroup } from '@/components/Rows';
import { formatDate } from '@/lib/dates';

export function PendingInvites({ invites }: { invites: Invite[] }): ReactElement | null {
  const { t } = useTranslation('settings');
  const revocation = useOnlineWrite('revokeInvite');

  async function revoke({ id, email }: Invite): Promise<void> {
    const question = { title: t('invite.revokeTitle', { email }), confirmLabel: t('invite.revoke') };
    if (await askToConfirm({ ...question, destructive: true })) revocation.mutate({ params: { id } });
  }

  if (invites.length === 0) return null;
  return (
    <RowGroup title={t('invite.pending')}>
      {invites.map((invite) => (
        <LinkRow
          key={invite.id}
          label={invite.email}
          detail={t('invite.detail', { role: t(`role.${invite.role}`), date: formatDate(invite.expires_at) })}
          value={t('invite.revoke')}
          chevron={false}
          onPress={() => void revoke(invite)}
        />
      ))}
    </RowGroup>
  );
}
