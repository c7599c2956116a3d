import { expect, it } from 'vitest';
import { createLog } from '../log';

it.each([undefined, 'request failed'])('logs an error without its text, under the message %s', (message) => {
  const lines: string[] = [];
  const log = createLog('info', { write: (line) => lines.push(line) });
  const err = new Error('Failed query\nparams: zoe@example.com');
  log.error({ err: Object.assign(err, { params: ['zoe@example.com'] }) }, message);
  expect(lines).toHaveLength(1);
  expect(lines[0]).not.toContain('zoe@');
  expect(JSON.parse(lines[0]!)).toMatchObject({ err: { type: 'Error' }, msg: message ?? 'failed' });
});
