import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/TabPage';
import type { ReactElement } from 'react';
import { reportFailure, useOnlineWrite } from '@/api';
import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/Flow';
import { CheckRow, LinkRow, RowGroup, ValueRow } from '@/components/Rows';
import { Segmented } from '@/components/Segmented';
import { signOut, switchWorkspace, useAccount, useMayCall } from '@/session';
import { useAppearance } from '@/theme/appearance';

const THEMES = ['system', 'light', 'dark'] as const;

export function MeScreen(): ReactElement {
  const { t } = useTranslation(['me', 'common', 'settings']);
  const { member, workspace, memberships, invites } = useAccount();
  const mayManage = useMayCall('changeWorkspace');
  const { choice, choose } = useAppearance();
  const accept = useOnlineWrite('acceptInvite', {
    onSuccess: (joined) => switchWorkspace(joined.member.workspace_id),
  });
  return (
    <TabPage title={t('common:tabs.me')}>
      <Column gap="lg">
        <RowGroup>
          <ValueRow leading={<Avatar filled name={member.name} />} label={member.email} value={member.name} />
        </RowGroup>
        <Segmented
          label={t('theme')}
          value={choice}
          onChange={choose}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
        />
        {mayManage && (
          <RowGroup title={workspace.name}>
            <LinkRow
              icon={Users}
              label={t('settings:members.title')}
              onPress={() => router.push('/members')}
            />
            <LinkRow
              icon={Settings}
              label={t('settings:workspace.title')}
              onPress={() => router.push('/workspace-settings')}
            />
          </RowGroup>
        )}
        <RowGroup title={t('workspaces')}>
          {memberships.map(({ workspace_id: id, workspace_name }) => (
            <CheckRow
              radio
              key={id}
              label={workspace_name}
              checked={id === workspace.id}
              onChange={(picked) => picked && void switchWorkspace(id).catch(reportFailure)}
            />
          ))}
          {invites.map(({ id, workspace_name: name }) => (
            <LinkRow
              key={id}
              label={t('join', { name })}
              disabled={accept.isPending}
              onPress={() => accept.mutate({ params: { id } })}
            />
          ))}
          <LinkRow label={t('newWorkspace')} onPress={() => router.push('/new-workspace')} />
        </RowGroup>
        <RowGroup>
          <LinkRow label={t('outbox')} onPress={() => router.push('/outbox')} />
          <LinkRow label={t('settings:devices.title')} onPress={() => router.push('/devices')} />
          <LinkRow danger label={t('signOut')} onPress={() => void signOut().catch(reportFailure)} />
        </RowGroup>
      </Column>
    </TabPage>
  );
}
