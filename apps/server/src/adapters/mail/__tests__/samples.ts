export const outgoing = {
  messageId: 'm1@acme.example',
  to: { address: 'zoe@example.com', name: 'Zoë O’Neil' },
  fromName: 'Acme, Inc.',
  subject: 'Your application',
  text: 'Thank you, Zoë.',
};

/** A raw mail. A header set to null is left out. */
export function rawMail(headers: Record<string, string | null> = {}, body = 'Hello') {
  const all = {
    From: 'Zoe <Zoe@Example.com>',
    To: 'jobs@acme.example',
    Subject: 'Re: Your application',
    'Message-ID': '<r1@example.com>',
    'Content-Type': 'text/plain; charset=utf-8',
    ...headers,
  };
  const lines = Object.entries(all).flatMap(([name, value]) => (value === null ? [] : `${name}: ${value}`));
  return Buffer.from([...lines, '', body].join('\n').replaceAll('\n', '\r\n'));
}

export function multipartMail(type: string, parts: [headers: string, body: string][]) {
  const body = parts.map(([headers, text]) => `--edge\nContent-Type: ${headers}\n\n${text}\n`).join('');
  return rawMail({ 'Content-Type': `multipart/${type}; boundary=edge` }, `${body}--edge--\n`);
}

export function deliveryReport(action: string, original: [string, string][], envelopeId = '') {
  const status = [
    `Reporting-MTA: dns; mx.example.com${envelopeId && `\nOriginal-Envelope-Id: ${envelopeId}`}`,
    '',
    'Final-Recipient: rfc822; Zoe@example.com',
    `Action: ${action}`,
    'Status: 5.1.1',
    'Diagnostic-Code: smtp; 550 No such',
    '  user',
  ];
  return multipartMail('report; report-type=delivery-status', [
    ['text/plain', 'This is the mail system.'],
    ['message/delivery-status', status.join('\n')],
    ...original,
  ]);
}
