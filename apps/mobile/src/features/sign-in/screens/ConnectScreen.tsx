import { serverInfo } from '@hiredeck/contract';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { call, describeFailure, problemOf } from '@/api';
import type { ServerAddress } from '@/api/connection';
import { FormPage } from '@/components/FormPage';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { connectToServer } from '@/session/actions';
import { hostOf, serverOrigin } from '@/session/links';
import { useSession, type SessionState } from '@/session/sessionStore';

const HOME = { starting: '/', ready: '/', signedOut: '/sign-in', needsWorkspace: '/welcome' } as const;

async function connect(server: ServerAddress): Promise<void> {
  // No token goes with this call, and nothing changes until a Hiredeck server has answered it.
  serverInfo.parse(await call('getServerInfo', {}, { caller: { server } }));
  if (await connectToServer(server)) router.dismissTo(HOME[useSession.getState().phase]);
}

function ConnectForm({
  linked,
  session,
}: {
  linked: Partial<ServerAddress>;
  session: SessionState;
}): ReactElement {
  const { t } = useTranslation('signIn');
  const current = session.credentials.server;
  const [address, setAddress] = useState(linked.url ?? current.url);
  const [secret, setSecret] = useState(linked.secret ?? '');
  const [invalid, setInvalid] = useState(false);
  const attempt = useMutation({ mutationFn: connect });
  const url = serverOrigin(address);
  const status = problemOf(attempt.error)?.status ?? 404;
  const failure = status === 404 ? t('server.notHiredeck') : describeFailure(attempt.error);

  function submit(): void {
    setInvalid(!url);
    if (url)
      attempt.mutate({ url, secret: secret.trim() || (url === current.url ? current.secret : undefined) });
  }

  return (
    <FormPage
      title={t('server.title')}
      submitLabel={t('server.submit')}
      backTo={HOME[session.phase]}
      dirty={false}
      busy={attempt.isPending}
      error={attempt.error ? failure : undefined}
      onSubmit={submit}
    >
      {url && address === linked.url && (
        <Notice tone="caution" message={t('server.fromLink', { host: hostOf(url) })} />
      )}
      <TextField
        kind="url"
        label={t('server.address')}
        hint={t('server.addressHint')}
        error={invalid && !url ? t('server.addressInvalid') : undefined}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={submit}
      />
      <TextField
        optional
        autoCapitalize="none"
        autoCorrect={false}
        label={t('server.secret')}
        hint={t('server.secretHint')}
        value={secret}
        onChangeText={setSecret}
      />
      {session.account && url !== current.url && (
        <Notice message={t('server.signsOut', { host: hostOf(current.url) })} />
      )}
    </FormPage>
  );
}

/** Points the phone at a server. A `hiredeck://connect` link only fills the form in. */
export function ConnectScreen(): ReactElement {
  const params = useLocalSearchParams();
  const session = useSession();
  const [url] = [params.server].flat();
  const [secret] = [params.secret].flat();
  // The web app belongs to the server that served it.
  if (Platform.OS === 'web') return <Redirect href={HOME[session.phase]} />;
  return <ConnectForm key={`${url} ${secret}`} linked={{ url, secret }} session={session} />;
}
