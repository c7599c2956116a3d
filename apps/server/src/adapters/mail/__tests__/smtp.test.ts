import { generateKeyPairSync } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { expect, onTestFinished, test } from 'vitest';
import { newReplyToken } from '../addressing';
import { readSmtpSettings } from '../settings';
import { createSmtpMailer } from '../smtp';
import { startLoopbackSmtp } from './loopbackSmtp';
import { outgoing } from './samples';

async function setUp(settings = {}, serverOptions = {}) {
  const server = await startLoopbackSmtp(serverOptions);
  const mailer = createSmtpMailer({ ...readSmtpSettings(server.env), ...settings });
  onTestFinished(async () => {
    await mailer.close();
    await server.close();
  });
  async function arrival(fields = {}) {
    expect(await mailer.send({ ...outgoing, ...fields })).toEqual({ outcome: 'accepted' });
    const mail = await simpleParser(server.received.at(-1).source);
    const line = (name: string) => mail.headerLines.find(({ key }) => key === name)?.line;
    return { ...mail, line };
  }
  return { server, mailer, arrival };
}

test("a person's mail is threaded, carries its token and files, and isn't marked automatic", async () => {
  const { arrival } = await setUp();
  const replyToken = newReplyToken();
  const file = { filename: 'Café.pdf', contentType: 'application/pdf', content: Buffer.from([0, 255]) };
  const mail = await arrival({ replyToken, references: ['a@x', 'b@x'], attachments: [file] });
  expect(mail).toMatchObject({
    messageId: '<m1@acme.example>',
    inReplyTo: '<b@x>',
    references: ['<a@x>', '<b@x>'],
    from: { value: [{ name: 'Acme, Inc.', address: 'jobs@acme.example' }] },
    replyTo: { value: [{ address: `jobs+${replyToken}@acme.example` }] },
    attachments: [file],
  });
  expect(mail.text.trim()).toBe(outgoing.text);
  expect(mail.line('auto-submitted')).toBeUndefined();
});

test('automatic mail says so, signs its one-click unsubscribe and asks for reports', async () => {
  const privateKey = generateKeyPairSync('rsa', { modulusLength: 1024 }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  const dkim = { domainName: 'acme.example', keySelector: 's1', privateKey };
  const { arrival, server } = await setUp({ dkim, asksForReports: true });
  const unsubscribeUrl = `https://acme.example/u/${'a'.repeat(90)}`;
  const { line } = await arrival({ automatic: 'auto-generated', unsubscribeUrl });
  expect(line('auto-submitted')).toBe('Auto-Submitted: auto-generated');
  expect(line('x-auto-response-suppress')).toContain('OOF, AutoReply');
  expect(line('list-unsubscribe')).toBe(`List-Unsubscribe: <${unsubscribeUrl}>`);
  expect(line('list-unsubscribe-post')).toContain('List-Unsubscribe=One-Click');
  expect(line('dkim-signature').replace(/\s/g, '')).toMatch(/h=.*list-unsubscribe:list-unsubscribe-post/);
  expect(server.received[0].envelope.mailFrom.args.ENVID).toBe(outgoing.messageId);
});

test('an invitation part names its method', async () => {
  const { arrival, server } = await setUp();
  await arrival({ calendar: { method: 'CANCEL', content: 'BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n' } });
  expect(server.received[0].source.toString()).toMatch(/text\/calendar;.*method=CANCEL/);
});

test("users' text never becomes a header or a recipient", async () => {
  const { arrival, mailer, server } = await setUp();
  const text = 'Hi"\r\nBcc: other@example.com';
  const mail = await arrival({
    subject: text,
    fromName: text,
    to: { ...outgoing.to, name: text },
    references: [text],
    attachments: [{ filename: text, contentType: text, content: Buffer.from('x') }],
  });
  expect(mail.subject).toBe('Hi" Bcc: other@example.com');
  expect(server.received[0].source.toString()).not.toMatch(/^Bcc:/m);
  const two = { address: 'zoe@example.com, other@example.com' };
  expect(await mailer.send({ ...outgoing, to: two })).toMatchObject({ outcome: 'permanent' });
  expect(server.received.map(({ to }) => to)).toEqual([['zoe@example.com']]);
});

test.each([
  ['recipient', 451, 'temporary', /just now.*451/],
  ['recipient', 550, 'permanent', /refused this address/],
  ['recipient', 'drop', 'temporary', /was lost/],
  ['content', 452, 'temporary', /just now/],
  ['content', 554, 'permanent', /refused the message/],
  ['content', 'drop', 'unknown', /may have gone out/],
])('at the %s, %s is %s, and the next mail goes out', async (step, fault, outcome, reason) => {
  const { server, mailer, arrival } = await setUp();
  server.failNext(step, fault);
  expect(await mailer.send(outgoing)).toEqual({ outcome, reason: expect.stringMatching(reason) });
  await arrival();
  expect(server.received).toHaveLength(outcome === 'unknown' ? 2 : 1);
});

test('on a reused connection, a drop is retried before the content and never after', async () => {
  const { server, mailer, arrival } = await setUp({ connections: 1 });
  await arrival();
  server.failNext('recipient', 'drop');
  await arrival();
  server.failNext('content', 'drop');
  expect(await mailer.send(outgoing)).toMatchObject({ outcome: 'unknown' });
  await arrival();
  expect(server.received).toHaveLength(4);
});

test('a burst shares a few connections, and each mail arrives once', async () => {
  const { server, mailer } = await setUp();
  const addresses = Array.from({ length: 90 }, (_, index) => `c${index}@example.com`);
  await Promise.all(addresses.map((address) => mailer.send({ ...outgoing, to: { address } })));
  expect(server.received.flatMap(({ to }) => to).sort()).toEqual(addresses.sort());
  expect(server.connections()).toBeLessThanOrEqual(5);
});

test.each([
  [{ login: { user: 'hiredeck', pass: 'wrong' } }, {}, /user name or password/],
  [{ security: 'starttls' }, {}, /did not set up encryption/],
  [{ security: 'tls' }, {}, /did not set up encryption/],
  [{ security: 'starttls' }, { disabledCommands: [] }, /certificate/],
])('with %j nothing is sent, and the check says why', async (settings, serverOptions, problem) => {
  const { server, mailer } = await setUp(settings, serverOptions);
  expect(await mailer.check()).toEqual({ ok: false, problem: expect.stringMatching(problem) });
  expect((await mailer.send(outgoing)).reason).toMatch(problem);
  expect(server.received).toEqual([]);
});

test('a server that is down is a temporary failure', async () => {
  const { server, mailer } = await setUp();
  expect(await mailer.check()).toEqual({ ok: true });
  await server.close();
  expect(await mailer.send(outgoing)).toEqual({
    outcome: 'temporary',
    reason: expect.stringContaining('Nothing is listening'),
  });
});
