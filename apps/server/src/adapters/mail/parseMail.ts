import { createHash } from 'node:crypto';
import EmailReplyParser from 'email-reply-parser';
import { simpleParser, type ParsedMail } from 'mailparser';
import addressparser from 'nodemailer/lib/addressparser';
import { isMessageId, replyTokenIn } from './addressing';
import { oneLine } from './compose';
import { deliveryReportsIn, isReport } from './deliveryReports';
import type { IncomingMail } from './inbox';

/** The quote finder's patterns are slow on long text, so it sees only the start. */
const FOLDED_CHARACTERS = 20_000;
const PARSER_OPTIONS = {
  keepDeliveryStatus: true,
  // An enclosed mail stays a part of its own, where a bounce's original can be read.
  ignoreEmbedded: true,
  skipTextToHtml: true,
  skipImageLinks: true,
};
const RECIPIENT_HEADERS = ['to', 'cc', 'delivered-to', 'x-original-to', 'envelope-to'];
const MACHINE_HEADERS = /^(list-(id|unsubscribe|post|help)|x-autoreply|x-autorespond)$/;
const MACHINE_SENDERS = /^(mailer-daemon|postmaster|no-?reply|owner-[^@]*|[^@]*-request)(@|$)/;

function headerValues(mail: ParsedMail, name: string): string[] {
  return mail.headerLines
    .filter(({ key }) => key === name)
    .map(({ line }) => oneLine(line.slice(line.indexOf(':') + 1)));
}

function idsIn(mail: ParsedMail, name: string): string[] {
  const written = headerValues(mail, name).join(' ');
  return (written.match(/(?<=<)[^<>]+(?=>)/g) ?? []).filter(isMessageId);
}

function recipientsOf(mail: ParsedMail): string[] {
  const addresses = RECIPIENT_HEADERS.flatMap((name) => headerValues(mail, name))
    .flatMap((value) => addressparser(value, { flatten: true }))
    .flatMap(({ address }) => address?.toLowerCase() || []);
  return [...new Set(addresses)];
}

function isAutomatic(mail: ParsedMail, sender: string): boolean {
  const has = (name: string, pattern: RegExp): boolean =>
    headerValues(mail, name).some((value) => pattern.test(value));
  return (
    isReport(mail) ||
    has('auto-submitted', /^(?!no\b)./i) ||
    has('return-path', /^< ?>$/) ||
    has('precedence', /^(list|bulk|junk|auto_reply)\b/i) ||
    mail.headerLines.some(({ key }) => MACHINE_HEADERS.test(key)) ||
    MACHINE_SENDERS.test(sender)
  );
}

async function textOf(mail: ParsedMail): Promise<string> {
  if (mail.text?.trim() || !mail.html) return mail.text ?? '';
  // mailparser turns HTML into text only when it is the whole mail.
  const alone = `Content-Type: text/html; charset=utf-8\r\n\r\n${mail.html}`;
  return (await simpleParser(alone, PARSER_OPTIONS)).text ?? '';
}

export async function parseMail(source: Buffer, truncated = false): Promise<IncomingMail> {
  const mail = await simpleParser(source, PARSER_OPTIONS);
  const [author] = mail.from?.value ?? [];
  const sender = oneLine(author?.address ?? '').toLowerCase();
  const recipients = recipientsOf(mail);
  const replyTokens = [...new Set(recipients.flatMap((address) => replyTokenIn(address) ?? []))];
  const [messageId = null] = idsIn(mail, 'message-id');
  const parents = idsIn(mail, 'in-reply-to');
  const subject = oneLine(mail.subject ?? '');
  const fullText = (await textOf(mail)).replaceAll('\0', '').trim();
  const files = truncated || isReport(mail) ? [] : mail.attachments;
  // Servers add headers on each delivery, so the key uses only what the sender wrote.
  const identity = messageId ?? [
    headerValues(mail, 'date'),
    subject,
    fullText,
    files.map((file) => file.checksum),
  ];

  return {
    key: createHash('sha256')
      .update(JSON.stringify([sender, identity]))
      .digest('hex'),
    messageId,
    from: sender ? { address: sender, name: oneLine(author?.name ?? '') } : null,
    recipients,
    replyTokens,
    references: [...idsIn(mail, 'references').filter((id) => !parents.includes(id)), ...parents],
    subject,
    reply: new EmailReplyParser().parseReply(fullText.slice(0, FOLDED_CHARACTERS)).trim() || fullText,
    fullText,
    attachments: files.map(({ filename, contentType, content }) => ({
      filename: oneLine(filename ?? '') || 'attachment',
      contentType: oneLine(contentType),
      content,
    })),
    automatic: isAutomatic(mail, sender),
    reports: deliveryReportsIn(mail),
    truncated,
  };
}
