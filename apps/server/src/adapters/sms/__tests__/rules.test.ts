import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { smsKeywordOf } from '../keywords';
import { PartJoiner } from '../partJoiner';
import { readSmppSettings } from '../settings';
import { createStandInSmsGateway } from '../standIn';

test.each([
  [' stop! ', 'stop'],
  ['Stop all', 'stop'],
  ['OPT-OUT', 'stop'],
  ['Arrêt', 'stop'],
  ['UNSTOP', 'start'],
  ['help?', 'help'],
  ['Can I stop by?', null],
  ['Cancel 2', null],
  ['', null],
])('"%s" is %s', (text, keyword) => {
  expect(smsKeywordOf(text)).toBe(keyword);
});

test('parts in any order, with repeats, give the text once', async () => {
  const arrivals = fc.shuffledSubarray([1, 1, 2, 3, 3, 4], { minLength: 6 });
  await fc.assert(
    fc.asyncProperty(arrivals, async (indexes) => {
      const onText = vi.fn(async () => {});
      const joiner = new PartJoiner(60_000, onText, vi.fn());
      await Promise.all(
        indexes.map((index) => joiner.add({ from: 'a', text: `${index}`, reference: 1, total: 4, index })),
      );
      await joiner.flush();
      expect(onText.mock.calls).toEqual([['a', '1234']]);
    }),
    { seed: 4 },
  );
});

test('settings are absent, complete or refused with what to do', () => {
  const env = { SMPP_HOST: 'sms.example', SMPP_SYSTEM_ID: 'u', SMPP_PASSWORD: 'p', SMS_FROM: 'Acme' };
  expect(readSmppSettings({})).toBeNull();
  expect(readSmppSettings(env)).toMatchObject({ security: 'tls', port: 3550 });
  expect(() => readSmppSettings({ ...env, SMPP_PASSWORD: '' })).toThrow('set SMPP_PASSWORD too');
  expect(() => readSmppSettings({ ...env, SMS_FROM: 'Acme Recruiting' })).toThrow('SMS_FROM: must be');
});

test('the stand-in counts parts, refuses what the real one would, and plays replies', async () => {
  const gateway = createStandInSmsGateway();
  const handlers = { onText: vi.fn(), onReceipt: vi.fn(), onProblem: vi.fn() };
  gateway.start(handlers);
  const to = '+15550100';
  const { partIds } = await gateway.send({ to, text: 'a'.repeat(200) });
  expect(partIds).toHaveLength(2);
  for (const sms of [
    { to: '555', text: 'Hi' },
    { to, text: ' ' },
    { to, text: 'a'.repeat(1531) },
  ]) {
    expect(await gateway.send(sms)).toMatchObject({ outcome: 'permanent' });
  }
  expect(gateway.sent).toHaveLength(1);
  await gateway.playReply(to, 'STOP');
  expect(handlers.onText).toHaveBeenCalledWith({ from: to, text: 'STOP', keyword: 'stop' });
  const receipt = { partId: partIds[0], status: 'delivered', reason: null };
  await gateway.playReceipt(receipt);
  expect(handlers.onReceipt).toHaveBeenCalledWith(receipt);
});
