import { expect, onTestFinished, test, vi } from 'vitest';
import { createImapInbox } from '../imap';
import { readImapSettings } from '../settings';
import { startLoopbackImap } from './loopbackImap';
import { multipartMail, rawMail } from './samples';

const READ = ['HiredeckHandled', '\\Seen'];
const until = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });
const about = (subject: string) => rawMail({ Subject: subject, 'Message-ID': `<${subject}@x>` });

async function setUp(options = {}) {
  const server = await startLoopbackImap(options);
  onTestFinished(() => server.close());
  const mails = [];
  const problems = [];
  function listen(matches = async (_mail) => true, tuning = {}) {
    // No sweep comes in time to help, so new mail must be noticed through IDLE.
    const inbox = createImapInbox(readImapSettings(server.env), {
      sweepMs: 600_000,
      reconnectMs: 5,
      ...tuning,
    });
    onTestFinished(() => inbox.close());
    inbox.start({
      onMail(mail) {
        mails.push(mail);
        return matches(mail);
      },
      onProblem: (problem) => problems.push(problem),
    });
    return inbox;
  }
  const flagged = (...flags) => until(() => expect(server.flags()).toEqual(flags));
  const idle = (count = 1) => until(() => expect(server.idlers()).toBe(count));
  return {
    server,
    mails,
    problems,
    listen,
    flagged,
    idle,
    subjects: () => mails.map((mail) => mail.subject),
  };
}

test('takes waiting mail, even if read, then new mail, then mail after a dropped connection', async () => {
  const { server, listen, flagged, idle, subjects } = await setUp();
  server.deliver(about('waiting'), ['\\Seen']);
  listen();
  await idle();
  server.deliver(about('new'));
  await flagged(READ, READ);
  await idle();
  server.dropConnections();
  server.deliver(about('later'));
  await flagged(READ, READ, READ);
  expect(subjects()).toEqual(['waiting', 'new', 'later']);
});

test.each([
  [true, ['HiredeckHandled'], READ],
  [false, ['\\Flagged'], ['\\Seen']],
])('unmatched mail stays unread and is offered once (keywords: %s)', async (keywords, left, read) => {
  const { server, listen, flagged, subjects } = await setUp({ keywords });
  server.deliver(about('stranger'));
  const first = listen(async () => false);
  await flagged(left);
  await first.close();
  server.deliver(about('known'));
  listen();
  await flagged(left, read);
  expect(subjects()).toEqual(['stranger', 'known']);
});

test('a failing handler loses nothing and blocks nothing', async () => {
  const { server, listen, flagged, problems } = await setUp();
  let broken = true;
  server.deliver(about('first'));
  server.deliver(about('second'));
  listen(async ({ subject }) => (broken && subject === 'first' ? Promise.reject(new Error('zoe')) : true), {
    sweepMs: 20,
  });
  await flagged([], READ);
  broken = false;
  await flagged(READ, READ);
  expect(problems[0]).toBe('Mail 1 could not be stored. It will be tried again.');
});

test('mail cut off before it is marked comes again with the same key', async () => {
  const { server, listen, flagged, mails } = await setUp();
  server.deliver(about('once'));
  listen(async () => {
    if (mails.length === 1) server.dropConnections();
    return true;
  });
  await flagged(READ);
  expect(mails.map(({ key }) => key)).toEqual([mails[0].key, mails[0].key]);
});

test('two listeners and a duplicate delivery give one key for each mail', async () => {
  const { server, listen, flagged, idle, mails } = await setUp();
  listen();
  listen();
  await idle(2);
  for (const subject of ['a', 'b', 'a']) server.deliver(about(subject));
  await flagged(READ, READ, READ);
  expect(new Set(mails.map(({ key }) => key)).size).toBe(2);
});

test('mail over the cap keeps its words and drops its files', async () => {
  const { server, listen, flagged, mails } = await setUp();
  server.deliver(
    multipartMail('mixed', [
      ['text/plain', 'My portfolio'],
      ['application/pdf', 'x'.repeat(5000)],
    ]),
  );
  listen(undefined, { maxBytes: 1000 });
  await flagged(READ);
  expect(mails).toMatchObject([{ reply: 'My portfolio', truncated: true, attachments: [] }]);
});

test('the check says what is wrong', async () => {
  const { server } = await setUp();
  const check = (env = {}) => createImapInbox(readImapSettings({ ...server.env, ...env })).check();
  expect(await check()).toEqual({ ok: true });
  expect((await check({ IMAP_PASSWORD: 'wrong' })).problem).toMatch(/user name or password/);
  expect((await check({ IMAP_MAILBOX: 'Nope' })).problem).toMatch(/mailbox "Nope"/);
  expect((await check({ IMAP_SECURITY: 'starttls' })).problem).toMatch(/encryption/);
  await server.close();
  expect((await check()).problem).toMatch(/Nothing is listening/);
});
