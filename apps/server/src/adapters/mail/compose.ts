import { emailAddress } from '@hiredeck/contract';
import type { SendMailOptions } from 'nodemailer';
import type { SendFailure } from '../delivery';
import { webAddress } from '../environment';
import { isMessageId, replyAddressFor } from './addressing';
import type { OutgoingMail } from './mailer';

const KEPT_REFERENCES = 20;

export function oneLine(text: string): string {
  return text.replace(/[\p{Cc}\s]+/gu, ' ').trim();
}

function flawIn(mail: OutgoingMail): string | null {
  if (!emailAddress.safeParse(mail.to.address).success) return 'The email address is not valid.';
  if (!isMessageId(mail.messageId)) return 'The Message-ID is not valid.';
  if (!mail.text.trim()) return 'The message is empty.';
  if (mail.unsubscribeUrl && !webAddress.safeParse(mail.unsubscribeUrl).success) {
    return 'The unsubscribe link is not valid.';
  }
  return null;
}

export function refuseUnsendableMail(mail: OutgoingMail): SendFailure | null {
  const reason = flawIn(mail);
  return reason ? { outcome: 'permanent', reason } : null;
}

function headersOf({ automatic, unsubscribeUrl }: OutgoingMail): SendMailOptions['headers'] {
  const link = unsubscribeUrl ? new URL(unsubscribeUrl) : null;
  return {
    ...(automatic && { 'Auto-Submitted': automatic, 'X-Auto-Response-Suppress': 'OOF, AutoReply' }),
    // Prepared, so that it isn't folded: some providers then miss the link.
    ...(link && { 'List-Unsubscribe': { prepared: true, value: `<${link.href}>` } }),
    ...(link?.protocol === 'https:' && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
  };
}

export function composeMail(mail: OutgoingMail, sender: { from: string; replyTo: string }): SendMailOptions {
  const name = oneLine(mail.fromName);
  // References come from other people's mail, so a malformed one is dropped.
  const thread = (mail.references ?? []).filter(isMessageId).map((id) => `<${id}>`);
  const references = thread.filter((_, index) => index === 0 || index > thread.length - KEPT_REFERENCES);
  return {
    messageId: `<${mail.messageId}>`,
    from: { name, address: sender.from },
    to: { name: oneLine(mail.to.name ?? ''), address: mail.to.address.trim() },
    replyTo: {
      name,
      address: mail.replyToken ? replyAddressFor(sender.replyTo, mail.replyToken) : sender.replyTo,
    },
    subject: oneLine(mail.subject),
    text: mail.text,
    inReplyTo: references.at(-1),
    references,
    headers: headersOf(mail),
    attachments: mail.attachments?.map((file) => ({
      filename: oneLine(file.filename),
      contentType: /^[\w.+-]+\/[\w.+-]+/.exec(file.contentType)?.[0],
      content: file.content,
    })),
    icalEvent: mail.calendar && { ...mail.calendar, filename: 'invite.ics' },
  };
}
