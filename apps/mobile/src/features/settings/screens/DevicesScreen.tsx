import type { Session } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readQuery, useOnlineWrite } from '@/api';
import { askToConfirm } from '@/components/confirm';
import { LinkRow, RowGroup, ValueRow } from '@/components/Rows';
import { StackPage } from '@/components/StackPage';
import { formatDate } from '@/lib/dates';
import { Loaded } from '../components/Loaded';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const sessions = useQuery(readQuery('passing', 'listSessions', {}));
  const revocation = useOnlineWrite('revokeSession', { onSuccess: () => sessions.refetch() });

  async function revoke({ id, device }: Session): Promise<void> {
    const question = { title: t('devices.signOutTitle', { device }), confirmLabel: t('devices.signOut') };
    if (await askToConfirm({ ...question, destructive: true })) revocation.mutate({ params: { id } });
  }

  const rowOf = (session: Session): ReactElement =>
    session.current ? (
      <ValueRow key={session.id} label={t('devices.current')} value={session.device} />
    ) : (
      <LinkRow
        key={session.id}
        label={session.device}
        detail={t('devices.since', { date: formatDate(session.created_at) })}
        value={t('devices.signOut')}
        chevron={false}
        onPress={() => void revoke(session)}
      />
    );
  return (
    <StackPage title={t('devices.title')} backTo="/me">
      <Loaded query={sessions}>{({ items }) => <RowGroup>{items.map(rowOf)}</RowGroup>}</Loaded>
    </StackPage>
  );
}
