import type { ParsedMail } from 'mailparser';
import { oneLine } from './compose';
import type { DeliveryReport } from './inbox';

const STATUS_OF_ACTION = new Map<string, DeliveryReport['status']>([
  ['failed', 'failed'],
  ['delayed', 'delayed'],
  ['delivered', 'delivered'],
  ['relayed', 'relayed'],
  ['expanded', 'relayed'],
]);

const CAUSES: [RegExp, string][] = [
  [/^\d\.1\.[136]\b/, 'This address does not exist.'],
  [/^\d\.1\.(2|10)\b/, "This address's domain does not receive mail."],
  [/^\d\.2\.2\b/, 'The mailbox is full.'],
  [/^\d\.(2\.3|3\.4)\b/, 'The email is too large.'],
  [/^\d\.7\./, "The recipient's mail server blocked the email."],
];

function field(block: string, name: string): string | null {
  const value = new RegExp(`^${name}:(.*(?:\\r?\\n[ \\t].*)*)`, 'im').exec(block)?.[1];
  return oneLine(value ?? '') || null;
}

/** For fields written as "rfc822; value". */
function typedField(block: string, name: string): string | null {
  return field(block, name)?.replace(/^[\w-]+ ?; ?/, '') ?? null;
}

function reasonIn(block: string): string {
  const code = field(block, 'Status') ?? '';
  const cause = CAUSES.find(([pattern]) => pattern.test(code))?.[1] ?? 'The email was not delivered.';
  const said = typedField(block, 'Diagnostic-Code');
  return said ? `${cause} The server said: ${said.slice(0, 300)}` : cause;
}

export function isReport(mail: ParsedMail): boolean {
  const type = mail.headers.get('content-type') as { value?: string } | undefined;
  return type?.value?.toLowerCase() === 'multipart/report';
}

/** One for each recipient of an RFC 3464 report; none for other mail. */
export function deliveryReportsIn(mail: ParsedMail): DeliveryReport[] {
  if (!isReport(mail)) return [];
  const part = (type: RegExp): string =>
    mail.attachments.find((file) => type.test(file.contentType))?.content.toString() ?? '';
  const status = part(/^message\/(global-)?delivery-status$/);
  const [originalHeaders = ''] = part(/\/(rfc822|global)(-headers)?$/).split(/\r?\n\r?\n/, 1);
  const originalId =
    field(originalHeaders, 'Message-ID') ?? field(status, 'Original-Envelope-Id') ?? mail.inReplyTo;

  return status.split(/\r?\n\r?\n/).flatMap((block) => {
    const action = /^\w+/.exec(field(block, 'Action') ?? '')?.[0] ?? '';
    const outcome = STATUS_OF_ACTION.get(action.toLowerCase());
    if (!outcome) return [];
    const recipient = typedField(block, 'Original-Recipient') ?? typedField(block, 'Final-Recipient');
    return {
      status: outcome,
      originalMessageId: originalId?.replace(/[<>\0]/g, '') ?? null,
      recipient: recipient?.replace(/[<>]/g, '').toLowerCase() ?? null,
      reason: outcome === 'failed' || outcome === 'delayed' ? reasonIn(block) : null,
    };
  });
}
