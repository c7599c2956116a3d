import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFailure, useOnlineWrite } from '@/api';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flow';
import { Text } from '@/components/Text';
import { signOut, switchWorkspace } from '@/session';
import { useSession } from '@/session/sessionStore';
import { WorkspaceFields } from '@/subjects/workspace/WorkspaceFields';
import { EntryPage } from '../components/EntryPage';
import { useWorkspaceForm } from '../hooks/useWorkspaceForm';

/** For an account with no open workspace: join one, or name a new one. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const account = useSession((session) => session.account);
  const { form, submit, busy } = useWorkspaceForm();
  const accept = useOnlineWrite('acceptInvite', {
    onSuccess: ({ member }) => switchWorkspace(member.workspace_id),
  });
  const { invites = [], memberships = [] } = account ?? {};

  return (
    <EntryPage title={t('workspace.title')} message={t('workspace.message')}>
      {invites.length + memberships.length > 0 && (
        <Card needsAction>
          <Column>
            <Text role="heading" aria-level={2} variant="heading">
              {t('workspace.joinTitle')}
            </Text>
            {invites.map(({ id, workspace_name: name }) => (
              <Button
                key={id}
                variant="tinted"
                label={t('workspace.join', { name })}
                disabled={accept.isPending}
                onPress={() => accept.mutate({ params: { id } })}
              />
            ))}
            {memberships.map(({ workspace_id: id, workspace_name: name }) => (
              <Button
                key={id}
                variant="tinted"
                label={t('workspace.open', { name })}
                onPress={() => void switchWorkspace(id).catch(reportFailure)}
              />
            ))}
          </Column>
        </Card>
      )}
      <WorkspaceFields control={form.control} onSubmit={submit} />
      <Button label={t('workspace.submit')} busy={busy} onPress={submit} />
      <Column gap="xxs">
        <Text variant="secondary" align="center">
          {t('workspace.signedInAs', { email: account?.user.email ?? '' })}
        </Text>
        <Button variant="plain" label={t('signOut')} onPress={() => void signOut().catch(reportFailure)} />
      </Column>
    </EntryPage>
  );
}
