import { expect, test } from 'vitest';
import { readImapSettings, readSmtpSettings } from '../settings';

const smtp = { SMTP_HOST: 'mail.acme.example', MAIL_FROM: 'jobs@acme.example' };
const imap = { IMAP_HOST: 'mail.acme.example', IMAP_USER: 'u', IMAP_PASSWORD: 'p' };

test('nothing set means not configured', () => {
  expect(readSmtpSettings({ SMTP_HOST: ' ', PORT: '1' })).toBeNull();
  expect(readImapSettings(smtp)).toBeNull();
});

test('encryption is required, except on loopback', () => {
  expect(readSmtpSettings(smtp)).toMatchObject({ port: 587, security: 'starttls', asksForReports: false });
  expect(readSmtpSettings({ ...smtp, ...imap, SMTP_PORT: '465' })).toMatchObject({
    security: 'tls',
    asksForReports: true,
  });
  expect(readSmtpSettings({ ...smtp, SMTP_HOST: 'localhost' }).security).toBe('none');
  expect(readSmtpSettings({ ...smtp, SMTP_HOST: '127.0.0.1.acme.example' }).security).toBe('starttls');
  expect(readImapSettings(imap)).toMatchObject({ port: 993, security: 'tls', mailbox: 'INBOX' });
  expect(readImapSettings({ ...imap, IMAP_PORT: '143' }).security).toBe('starttls');
});

test.each([
  [{ MAIL_FROM: '' }, 'SMTP_HOST is set, so set MAIL_FROM too.'],
  [{ SMTP_USER: 'u' }, 'set SMTP_PASSWORD'],
  [{ SMTP_PORT: 'many' }, 'SMTP_PORT: must be a port number'],
  [{ SMTP_HOST: 'smtp://mail.acme.example' }, 'SMTP_HOST: must be a host name'],
  [{ DKIM_SELECTOR: 's1' }, 'set DKIM_KEY_FILE'],
  [{ DKIM_SELECTOR: 's1', DKIM_KEY_FILE: import.meta.filename }, 'PEM private key'],
  [{ IMAP_USER: 'u' }, 'set IMAP_HOST and IMAP_PASSWORD'],
])('%j is refused with what to do', (env, message) => {
  expect(() => readSmtpSettings({ ...smtp, ...env })).toThrow(message);
});
