import type { ServerInfo } from '@hiredeck/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';
import { describeFailure, problemOf } from '@/api';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useServerInfo } from '@/session';
import { signIn } from '@/session/actions';
import { hostOf } from '@/session/links';
import { useSession } from '@/session/sessionStore';
import { requestGoogleIdToken } from '../api/google';
import { EntryPage } from '../components/EntryPage';
import { LocalSignIn } from '../components/LocalSignIn';

/** An email address in local mode, or the server's Google settings. */
type Way = string | NonNullable<ServerInfo['google']>;

async function signInBy(way: Way): Promise<void> {
  const idToken = typeof way === 'string' ? way : await requestGoogleIdToken(way);
  if (idToken) await signIn(idToken);
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const { url } = useSession((session) => session.credentials.server);
  const expired = useSession((session) => session.expired);
  const info = useServerInfo();
  const attempt = useMutation({ mutationFn: signInBy });
  const google = info.data?.google;
  const way = attempt.isPending ? attempt.variables : undefined;
  const retry = { label: t('common:retry'), onPress: () => void info.refetch() };

  return (
    <EntryPage title={t('common:appName')} message={t('tagline')}>
      {expired && !attempt.error && <Notice tone="caution" message={t('expired')} />}
      {attempt.error && (
        <Notice tone="bad" message={problemOf(attempt.error)?.message ?? t('googleFailed')} />
      )}
      {info.error && <Notice tone="bad" message={describeFailure(info.error)} action={retry} />}
      {info.isLoading && <ActivityIndicator aria-label={t('common:loading')} />}
      {google && (
        <Column gap="sm">
          <Button
            label={t('google')}
            disabled={attempt.isPending}
            busy={typeof way === 'object'}
            onPress={() => attempt.mutate(google)}
          />
          <Text variant="secondary" align="center">
            {t('googleHint')}
          </Text>
        </Column>
      )}
      {info.data?.mode === 'local' && (
        <LocalSignIn onSignIn={attempt.mutate} busyWith={typeof way === 'string' ? way : undefined} />
      )}
      {Platform.OS !== 'web' && (
        <Column gap="xs">
          <Text variant="secondary" align="center">
            {url ? t('server.current', { host: hostOf(url) }) : t('server.missing')}
          </Text>
          <Button
            variant={url ? 'plain' : 'filled'}
            label={t(url ? 'server.change' : 'server.title')}
            disabled={attempt.isPending}
            onPress={() => router.push('/connect')}
          />
        </Column>
      )}
    </EntryPage>
  );
}
