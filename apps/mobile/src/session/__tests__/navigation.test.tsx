import { CANDIDATE, SERVER, server } from './world';
import { SAMPLE_SIGN_IN } from '@hiredeck/contract';
import { router, Slot } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { refresh } from '@/api';
import { enqueue } from '@/offline';
import { signIn } from '../actions';
import { useSession } from '../sessionStore';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

let mockLaunchLink = '';
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  useLinkingURL: () => mockLaunchLink,
  createURL: (path: string) => `hiredeck://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

const ROUTES = [
  '_layout',
  'sign-in',
  'welcome',
  'connect',
  '(details)/_layout',
  '(details)/outbox',
  '(forms)/_layout',
  '(forms)/new-workspace',
];

async function launch(initialUrl: string) {
  mockLaunchLink = `hiredeck:/${initialUrl}`;
  useSession.setState({ phase: 'starting' });
  const real = Object.fromEntries(ROUTES.map((route) => [route, require(`../../../app/${route}`)]));
  await renderRouter(
    { ...real, '(tabs)/_layout': () => <Slot />, '(tabs)/index': () => <Text>Home</Text> },
    { initialUrl },
  );
}

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.useRealTimers());

test('a link survives start-up, with the tabs underneath', async () => {
  await signIn('ana');
  await launch('/outbox');
  await screen.findByText('Everything is sent');
  expect(router.canGoBack()).toBe(true);
  await press('Back');
  await screen.findByText('Home');
});

test('a link survives signing in, and so does the screen where a session ends', async () => {
  await launch('/outbox');
  await screen.findByText('Local mode');
  await press('Open as hiring manager');
  await screen.findByText('Everything is sent');
  expect(useSession.getState().account?.user.email).toBe(SAMPLE_SIGN_IN.manager);

  server.expired = true;
  await act(async () => refresh());
  await screen.findByText(/Your session has ended/, {}, { timeout: 10_000 });
  server.expired = false;
  await press('Open as hiring manager');
  await screen.findByText('Everything is sent');
});

test('a first-time user signs in and names a workspace', async () => {
  server.hasWorkspace = false;
  await launch('/');
  await fireEvent.changeText(await screen.findByLabelText('Email address'), 'Zoe@example.com');
  await press('Sign in');
  await fireEvent.changeText(await screen.findByLabelText('Workspace name'), 'Acme');
  await press('Create workspace');
  await screen.findByText('Home');
  expect(server.calls.find(({ name }) => name === 'foundWorkspace')?.body).toMatchObject({
    name: 'Acme',
    time_zone: expect.any(String),
  });
});

test('a connect link changes nothing until it is confirmed', async () => {
  await signIn('ana');
  await launch('/connect?server=https%3A%2F%2Fother.example&secret=open');
  await screen.findByText(/A link asks to connect this app to other.example/);
  expect(useSession.getState().credentials.server).toEqual(SERVER);
  expect(server.calls.filter(({ url }) => url.includes('other.example'))).toEqual([]);
  await press('Connect');
  await screen.findByText('Server: other.example');
  expect(useSession.getState().credentials).toEqual({
    server: { url: 'https://other.example', secret: 'open' },
    chosen: true,
  });
});

test('a refused write keeps its text and can be tried again', async () => {
  await signIn('ana');
  await launch('/');
  await screen.findByText('Home');
  server.noteRefusal = 422;
  const request = { body: { candidate_id: CANDIDATE, body: 'Strong CV' } };
  await act(() => enqueue('addNote', request, { label: 'Note on Zoe', records: [], text: 'Strong CV' }));
  await press('Review');
  await screen.findByText('Strong CV');
  server.noteRefusal = 0;
  await press('Try again, Note on Zoe');
  await waitFor(() => expect(server.notes).toEqual(['Strong CV']));
  await screen.findByText('Everything is sent');
});
