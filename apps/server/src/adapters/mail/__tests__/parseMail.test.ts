import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseMail } from '../parseMail';
import { deliveryReport, multipartMail, rawMail } from './samples';

test('reads a reply: sender, token, thread and new words', async () => {
  const token = 'ab'.repeat(16);
  const body = 'Tuesday works, Zoë\n\nOn 5 Jan 2027, at 10:00, Acme <jobs@acme.example> wrote:\n> When?';
  const headers = {
    To: 'Team: a@x.example, b@x.example;',
    'Delivered-To': `JOBS+${token.toUpperCase()}@acme.example`,
    References: '<a@x>\n <b@x>',
    'In-Reply-To': '<b@x>',
  };
  expect(await parseMail(rawMail(headers, body))).toMatchObject({
    messageId: 'r1@example.com',
    from: { address: 'zoe@example.com', name: 'Zoe' },
    recipients: ['a@x.example', 'b@x.example', `jobs+${token}@acme.example`],
    replyTokens: [token],
    references: ['a@x', 'b@x'],
    reply: 'Tuesday works, Zoë',
    fullText: body,
    automatic: false,
    reports: [],
  });
});

test('HTML-only mail becomes text, and its files are kept', async () => {
  const mail = await parseMail(
    multipartMail('mixed', [
      ['text/html', '<p>Here it is</p><blockquote>Send your CV</blockquote>'],
      ['application/pdf; name="cv.pdf"', '%PDF'],
    ]),
  );
  expect(mail.reply).toBe('Here it is');
  expect(mail.attachments).toEqual([
    { filename: 'cv.pdf', contentType: 'application/pdf', content: Buffer.from('%PDF') },
  ]);
});

test.each([
  [{ 'Auto-Submitted': 'Auto-Replied; owner=x' }, true],
  [{ 'Auto-Submitted': 'No (a person)' }, false],
  [{ 'Return-Path': '<>' }, true],
  [{ Precedence: 'bulk' }, true],
  [{ 'List-Id': '<news.example.com>' }, true],
  [{ From: 'MAILER-DAEMON@example.com' }, true],
  [{ From: 'list-request@example.com' }, true],
  [{ From: 'owner@example.com' }, false],
])('%j is automatic: %s', async (headers, automatic) => {
  expect((await parseMail(rawMail(headers))).automatic).toBe(automatic);
});

test.each([
  ['Failed', 'failed', [['text/rfc822-headers', 'Message-Id:\n <m1@acme.example>']], ''],
  ['delayed', 'delayed', [['message/rfc822', 'Message-ID: <m1@acme.example>\n\nHi']], ''],
  [
    'failed',
    'failed',
    [['message/rfc822\nContent-Disposition: inline', 'Message-ID: <m1@acme.example>\n\nHi']],
    '',
  ],
  ['delivered', 'delivered', [], 'm1@acme.example'],
  ['relayed', 'relayed', [], 'm1@acme.example'],
])('a report of "%s" names the original', async (action, status, original, envelopeId) => {
  expect(await parseMail(deliveryReport(action, original, envelopeId))).toMatchObject({
    automatic: true,
    attachments: [],
    reports: [{ status, originalMessageId: 'm1@acme.example', recipient: 'zoe@example.com' }],
  });
});

test('a bounce is explained, even without the original', async () => {
  expect((await parseMail(deliveryReport('failed', []))).reports).toMatchObject([
    { originalMessageId: null, reason: 'This address does not exist. The server said: 550 No such user' },
  ]);
});

test('without a Message-ID, the key ignores the route and follows the words', async () => {
  const key = async (route: string, body: string) =>
    (await parseMail(rawMail({ 'Message-ID': null, Received: route }, body))).key;
  expect(await key('a', 'Yes')).toBe(await key('b', 'Yes'));
  expect(await key('a', 'Yes')).not.toBe(await key('a', 'No'));
});

test('any headers and body give a record that the database can hold', async () => {
  const junk = fc.string({
    unit: fc.constantFrom('\0', '<', '>', '@', '"', ',', ':', 'a', ' ', '=?utf-8?Q?=00?='),
  });
  await fc.assert(
    fc.asyncProperty(junk, junk, async (value, body) => {
      const headers = { From: value, To: value, Subject: value, References: value, 'Message-ID': value };
      expect(JSON.stringify(await parseMail(rawMail(headers, body)))).not.toContain('\\u0000');
    }),
    { seed: 4 },
  );
});
