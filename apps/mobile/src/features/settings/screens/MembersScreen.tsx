import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readQuery } from '@/api';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flow';
import { RowGroup } from '@/components/Rows';
import { StackPage } from '@/components/StackPage';
import { useMayCall } from '@/session';
import { membersQuery } from '@/subjects/members/queries';
import { Loaded } from '../components/Loaded';
import { MemberRow } from '../components/MemberRow';
import { PendingInvites } from '../components/PendingInvites';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const mayInvite = useMayCall('createInvite');
  const members = useQuery(membersQuery());
  const invites = useQuery({ ...readQuery('invites', 'listInvites', {}), enabled: mayInvite });
  if (!mayInvite) return <Redirect href="/me" />;
  return (
    <StackPage title={t('members.title')} count={members.data?.total} backTo="/me">
      <Column gap="lg">
        <Loaded query={members}>
          {({ items }) => (
            <RowGroup>
              {items.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </RowGroup>
          )}
        </Loaded>
        <Loaded query={invites}>{({ items }) => <PendingInvites invites={items} />}</Loaded>
        <Button label={t('invite.title')} onPress={() => router.push('/invite')} />
      </Column>
    </StackPage>
  );
}
