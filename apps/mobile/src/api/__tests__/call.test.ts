import { InfiniteQueryObserver } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import type { UseFormReturn } from 'react-hook-form';
import { useToasts } from '@/components/toast';
import { Refusal, stubServer } from '@/test/stubServer';
import { call, itemsOf, pagedQuery, queryClient, reportFailure, serverUrl } from '..';
import { http } from '../call';
import { useConnection } from '../connection';

jest.mock('../fileShelf', () => ({
  appendFile: async (form: FormData, field: string, file: { name: string }) => form.append(field, file.name),
}));

beforeEach(() =>
  useConnection.setState({
    caller: { server: { url: 'https://team.example' }, token: 'secret', workspaceId: 'acme' },
  }),
);
afterEach(() => queryClient.clear());

test('a call carries the path, repeated parameters and who is calling', async () => {
  const calls = stubServer({ removeMember: () => ({ ok: true }) });
  const query = { successor: 's', tag: ['a', 'b&c'], unset: undefined };
  await call('removeMember', { params: { id: 'a/b' }, query }, { idempotencyKey: 'once' });
  expect(calls[0]).toMatchObject({
    url: 'https://team.example/members/a%2Fb?successor=s&tag=a&tag=b%26c',
    headers: { authorization: 'Bearer secret', 'x-workspace-id': 'acme', 'idempotency-key': 'once' },
  });
  expect(serverUrl('/files/1')).toBe('https://team.example/files/1');
});

test('a slow call is flagged, and fails after 15 seconds with a way forward', async () => {
  jest.useFakeTimers();
  http.defaults.adapter = ({ timeout }) =>
    new Promise((_, reject) => setTimeout(() => reject(new AxiosError('', 'ECONNABORTED')), timeout));
  const failed = expect(call('listMembers', {})).rejects.toThrow(
    'The server took too long to answer. Try again.',
  );
  await jest.advanceTimersByTimeAsync(14_999);
  expect(useConnection.getState().slowCalls).toBe(1);
  await jest.advanceTimersByTimeAsync(1);
  await failed;
  expect(useConnection.getState()).toMatchObject({ slowCalls: 0, unreachable: true });
  jest.useRealTimers();
});

test("a field's message goes beside the field, and to a toast if the form has no such field", async () => {
  stubServer({
    createInvite: () => Promise.reject(new Refusal(400, { fields: { email: 'Already a member.' } })),
  });
  const error = await call('createInvite', { body: { email: 'a@example.com' } }).catch((thrown) => thrown);
  const setError = jest.fn();
  const formWith = (values: object) => ({ setError, getValues: () => values }) as unknown as UseFormReturn;

  reportFailure(error, formWith({ email: '' }));
  expect(setError).toHaveBeenCalledWith(
    'email',
    { type: 'server', message: 'Already a member.' },
    { shouldFocus: true },
  );
  expect(useToasts.getState().toasts).toEqual([]);
  reportFailure(error, formWith({}));
  expect(useToasts.getState().toasts).toMatchObject([{ message: 'Refused with 400.' }]);
});

test('a long list holds ten pages, and gets dropped ones back', async () => {
  stubServer({
    listMembers: ({ url }) => {
      const page = Number(url.split('cursor=')[1] ?? 0);
      return { items: [{ id: `${page}` }], next_cursor: `${page + 1}` };
    },
  });
  const list = new InfiniteQueryObserver(queryClient, pagedQuery('members', 'listMembers', {}));
  const ids = () =>
    itemsOf(list.getCurrentResult().data)
      .map(({ id }) => id)
      .join();
  for (let page = 0; page < 12; page++) await list.fetchNextPage();
  expect(ids()).toBe('2,3,4,5,6,7,8,9,10,11');
  await list.fetchPreviousPage();
  await list.fetchPreviousPage();
  expect(ids()).toBe('0,1,2,3,4,5,6,7,8,9');
  expect(list.getCurrentResult().hasPreviousPage).toBe(false);
});

test('an upload sends plain fields, others as JSON, and refuses a file past the limit unsent', async () => {
  const calls = stubServer({ addCandidate: () => ({}) });
  const append = jest.spyOn(FormData.prototype, 'append');
  const body = { job_id: 'job', first_name: 'Zoë', last_name: 'Li', tags: ['a, b'], email: undefined };
  const file = { uri: 'file:///cv.pdf', name: 'cv.pdf', mimeType: 'application/pdf', size: 10 };
  await call('addCandidate', { body }, { file });
  expect(Object.fromEntries(append.mock.calls)).toEqual({
    job_id: 'job',
    first_name: 'Zoë',
    last_name: 'Li',
    tags: '["a, b"]',
    cv: 'cv.pdf',
  });
  await expect(call('addCandidate', { body }, { file: { ...file, size: 2 ** 25 } })).rejects.toThrow(
    'Choose a file of at most 20 MB.',
  );
  expect(calls).toHaveLength(1);
});
