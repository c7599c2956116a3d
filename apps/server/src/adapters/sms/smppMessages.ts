import { splitSms } from '@hiredeck/contract';
import type { Pdu } from 'smpp';
import type { OutgoingSms, SmsReceipt } from './gateway';
import type { TextPart } from './partJoiner';
import type { SmppSettings } from './settings';

const NUMBER_TYPE = { unknown: 0, international: 1, shortCode: 3, name: 5 };
const DATA_CODING = { gsm: 0, ucs2: 8 };
const HAS_HEADER = 0x40;
const MESSAGE_TYPE_BITS = 0x3c;
/** Indexed by `message_state`. */
const STATES = ['', 'ENROUTE', 'DELIVRD', 'EXPIRED', 'DELETED', 'UNDELIV', 'ACCEPTD', 'UNKNOWN', 'REJECTD'];
const FAILURES = new Map([
  ['EXPIRED', 'The phone could not be reached before the text expired.'],
  ['DELETED', 'The network deleted the text.'],
  ['UNDELIV', 'The text could not be delivered to this number.'],
  ['REJECTD', 'The network rejected the text.'],
]);

function senderType(from: string): number {
  if (from.startsWith('+')) return NUMBER_TYPE.international;
  return /^\d+$/.test(from) ? NUMBER_TYPE.shortCode : NUMBER_TYPE.name;
}

/** The fields of one submit_sm for each part. `reference` (0-255) ties the parts together. */
export function submitsFor(sms: OutgoingSms, from: string, reference: number): object[] {
  const { parts, encoding } = splitSms(sms.text);
  const long = parts.length > 1;
  return parts.map((message, index) => ({
    source_addr: from.replace('+', ''),
    source_addr_ton: senderType(from),
    source_addr_npi: from.startsWith('+') ? 1 : 0,
    destination_addr: sms.to.replace('+', ''),
    dest_addr_ton: NUMBER_TYPE.international,
    dest_addr_npi: 1,
    registered_delivery: 1,
    data_coding: DATA_CODING[encoding],
    esm_class: long ? HAS_HEADER : 0,
    short_message: long
      ? { udh: Buffer.from([5, 0, 3, reference, parts.length, index + 1]), message }
      : message,
  }));
}

/** Providers pad and capitalise a numeric id differently from one message to the next. */
export function normalPartId(id: string): string {
  return /^[\da-f]+$/i.test(id) ? id.toLowerCase().replace(/^0+(?=.)/, '') : id;
}

function textOf(pdu: Pdu): string {
  const message = pdu.message_payload?.message ?? pdu.short_message?.message;
  return typeof message === 'string' ? message.replaceAll('\0', '') : '';
}

function convertId(id: string, base: SmppSettings['receiptIds']): string {
  if (base === 'decimal' && /^\d+$/.test(id)) return BigInt(id).toString(16);
  if (base === 'hex' && /^[\da-f]+$/i.test(id)) return BigInt(`0x${id}`).toString();
  return id;
}

export function isReceipt(pdu: Pdu): boolean {
  return ((pdu.esm_class ?? 0) & MESSAGE_TYPE_BITS) !== 0;
}

/** Null for a state that proves nothing, such as ENROUTE. */
export function readReceipt(pdu: Pdu, base: SmppSettings['receiptIds']): SmsReceipt | null {
  const text = textOf(pdu);
  const id = pdu.receipted_message_id || convertId(/\bid:(\S+)/i.exec(text)?.[1] ?? '', base);
  const state = STATES[pdu.message_state ?? 0] || (/\bstat:(\w+)/i.exec(text)?.[1]?.toUpperCase() ?? '');
  const reason = FAILURES.get(state) ?? null;
  if (!id || (state !== 'DELIVRD' && !reason)) return null;
  return { partId: normalPartId(id), status: reason ? 'failed' : 'delivered', reason };
}

function placeOf(pdu: Pdu): Pick<TextPart, 'reference' | 'total' | 'index'> {
  const elements = pdu.short_message?.udh ?? pdu.message_payload?.udh ?? [];
  // Element 0 has a one-byte reference and element 8 a two-byte one; total and index follow.
  const header = elements.find(
    (element) => (element[0] === 0 && element.length === 5) || (element[0] === 8 && element.length === 6),
  );
  return {
    reference: header?.readUIntBE(2, header.length - 4) ?? pdu.sar_msg_ref_num ?? 0,
    total: header?.at(-2) ?? pdu.sar_total_segments ?? 1,
    index: header?.at(-1) ?? pdu.sar_segment_seqnum ?? 1,
  };
}

export function readTextPart(pdu: Pdu): TextPart {
  const source = pdu.source_addr ?? '';
  const international = (pdu.source_addr_ton ?? 0) <= NUMBER_TYPE.international;
  const from = international ? source.replace(/^(00)?(?=[1-9]\d{6,14}$)/, '+') : source;
  return { from, text: textOf(pdu), ...placeOf(pdu) };
}
