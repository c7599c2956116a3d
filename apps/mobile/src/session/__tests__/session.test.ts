import { CANDIDATE, notesSent, server } from './world';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api';
import { answerQuestion, useOpenQuestion } from '@/components/confirm';
import { enqueue, useFolded, useIsPending, withdrawWrite, type Folds } from '@/offline';
import { replayNow } from '@/offline/outbox';
import { membersQuery } from '@/subjects/members/queries';
import { connectToServer, signIn, signOut, switchWorkspace } from '../actions';
import { startSession } from '../lifecycle';
import { useSession } from '../sessionStore';

const addNote = (body: string) =>
  enqueue('addNote', { body: { candidate_id: CANDIDATE, body } }, { label: 'Note', records: [CANDIDATE] });
const cachedMembers = () => queryClient.getQueryData(membersQuery().queryKey)?.items;

test('after a restart offline, the account, the cache and the queue are all there', async () => {
  await signIn('ana');
  await queryClient.fetchQuery(membersQuery());
  await switchWorkspace('globex');
  expect(cachedMembers()).toBeUndefined();
  await switchWorkspace('acme');
  onlineManager.setOnline(false);
  expect(await (await addNote('Call back')).outcome).toEqual({ status: 'waiting' });

  await startSession();
  expect(useSession.getState()).toMatchObject({ phase: 'ready', account: { user: { name: 'ana' } } });
  expect(cachedMembers()).toMatchObject([{ workspace_id: 'acme' }]);
  onlineManager.setOnline(true);
  await waitFor(() => expect(notesSent()).toEqual([['Call back', 'Bearer token-ana', 'acme']]));
});

test('a 401 leads to Sign in, and the write waits for the same user', async () => {
  await signIn('ana');
  server.expired = true;
  await addNote('Mine');
  await waitFor(() => expect(useSession.getState()).toMatchObject({ phase: 'signedOut', expired: true }));

  server.expired = false;
  await signIn('bo');
  await replayNow();
  expect(server.notes).toEqual([]);
  await signOut();
  await signIn('ana');
  await waitFor(() => expect(server.notes).toEqual(['Mine']));
});

test('signing out warns about waiting writes, then leaves nothing on the device', async () => {
  await signIn('ana');
  await queryClient.fetchQuery(membersQuery());
  onlineManager.setOnline(false);
  await addNote('Unsent');
  for (const agreed of [false, true]) {
    const leaving = signOut();
    await waitFor(() =>
      expect(useOpenQuestion.getState().question?.title).toBe('1 change has not been sent'),
    );
    answerQuestion(agreed);
    expect(await leaving).toBe(agreed);
  }
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(cachedMembers()).toBeUndefined();
});

test('a token never goes to another server', async () => {
  await signIn('ana');
  await connectToServer({ url: 'https://other.example' });
  await startSession();
  await queryClient.fetchQuery(membersQuery());
  const elsewhere = server.calls.filter(({ url }) => url.startsWith('https://other.example'));
  expect(elsewhere.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

test('an invalid write is refused at once, and an unsent one can be taken back', async () => {
  await signIn('ana');
  await expect(addNote('  ')).rejects.toMatchObject({ problem: { fields: { body: 'Fill this in.' } } });
  onlineManager.setOnline(false);
  expect(await withdrawWrite((await addNote('Oops')).id)).toBe(true);
  onlineManager.setOnline(true);
  expect(await withdrawWrite(await addNote('Kept').then(({ id, outcome }) => outcome.then(() => id)))).toBe(
    false,
  );
  expect(server.notes).toEqual(['Kept']);
});

test('a write stays folded from the tap until data read after it arrives', async () => {
  await signIn('ana');
  const folds: Folds<string[]> = { addNote: (notes, { request }) => [...notes, request.body.body] };
  const { result, rerender } = await renderHook(
    (query: { data: string[]; dataUpdatedAt: number }) => [useFolded(query, folds), useIsPending(CANDIDATE)],
    { initialProps: { data: [], dataUpdatedAt: 1 } },
  );
  onlineManager.setOnline(false);
  await act(() => addNote('New'));
  expect(result.current).toEqual([['New'], true]);

  await act(async () => {
    onlineManager.setOnline(true);
    await replayNow();
  });
  expect(result.current).toEqual([['New'], false]);
  await rerender({ data: ['From the server'], dataUpdatedAt: Number.MAX_SAFE_INTEGER });
  await waitFor(() => expect(result.current).toEqual([['From the server'], false]), { timeout: 30_000 });
});
