import { expect, onTestFinished, test, vi } from 'vitest';
import { readSmppSettings } from '../settings';
import { createSmppGateway } from '../smppGateway';
import { startLoopbackSmpp } from './loopbackSmpp';

const to = '+15550100';
const until = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });

async function setUp(env = {}, timing = {}) {
  const server = await startLoopbackSmpp();
  const settings = readSmppSettings({ ...server.env, ...env });
  const gateway = createSmppGateway(settings, { reconnectMs: 5, slowDownMs: 1, ...timing });
  onTestFinished(async () => {
    await gateway.close();
    await server.close();
  });
  const onText = vi.fn(async (_sms) => {});
  const onReceipt = vi.fn(async (_receipt) => {});
  gateway.start({ onText, onReceipt, onProblem: vi.fn() });
  const checked = await gateway.check();
  const texts = () => onText.mock.calls.map(([sms]) => sms.text);
  const rebound = () => until(() => expect(server.state.binds).toBeGreaterThan(1));
  return { server, gateway, settings, checked, onText, onReceipt, texts, rebound };
}

test.each([
  ['Hi @ £5 {a} [b] \\ ~ | ^ € _ é', 0, 1],
  ['a'.repeat(200), 0, 2],
  [`${'a'.repeat(152)}€${'b'.repeat(20)}`, 0, 2],
  ['Hi Zoë', 8, 1],
  [`${'я'.repeat(66)}🎉${'я'.repeat(70)}`, 8, 3],
])('text %# arrives whole, in its coding and parts', async (text, coding, total) => {
  const { server, gateway } = await setUp();
  expect(await gateway.send({ to, text })).toEqual({
    outcome: 'accepted',
    partIds: ['a1', 'a2', 'a3'].slice(0, total),
  });
  expect(server.submitted.map((pdu) => pdu.short_message.message).join('')).toBe(text);
  const reference = server.submitted[0].short_message.udh?.[0][2];
  server.submitted.forEach((pdu, index) => {
    expect(pdu).toMatchObject({ destination_addr: '15550100', data_coding: coding, registered_delivery: 1 });
    expect(pdu.short_message.udh).toEqual(
      total > 1 ? [Buffer.from([0, 3, reference, total, index + 1])] : undefined,
    );
  });
});

test.each([
  [[0x58, 0x14], 'accepted', 2],
  [[0, 0x58], 'accepted', 2],
  [[0x58, 0x58, 0x58, 0x58], 'temporary', 0],
  [[0x08], 'temporary', 0],
  [[0x0b], 'permanent', 0],
  [['drop'], 'unknown', 1],
  [[0, 0x08], 'unknown', 1],
])('answers %j to a two-part text give %s', async (faults, outcome, taken) => {
  const { server, gateway } = await setUp();
  server.failNext(...faults);
  expect(await gateway.send({ to, text: 'a'.repeat(200) })).toMatchObject({ outcome });
  expect(server.submitted).toHaveLength(taken);
});

test.each(['drop', 'unbind'])('binds again after a %s', async (how) => {
  const { server, gateway, rebound } = await setUp();
  expect(await server.ask('enquire_link')).toBe(0);
  await (how === 'drop' ? server.dropConnections() : server.ask('unbind'));
  await rebound();
  expect(await gateway.send({ to, text: 'Hi' })).toMatchObject({ outcome: 'accepted' });
});

test('a provider that stops answering enquire_link is left and bound again', async () => {
  const { server, rebound } = await setUp({}, { enquireMs: 10, answerMs: 500 });
  server.state.answersEnquiries = false;
  await rebound();
  expect(server.state.enquiries).toBeGreaterThan(0);
});

test('a wrong password is permanent, and a provider that is down is temporary', async () => {
  const { server, gateway, settings, checked } = await setUp({ SMPP_PASSWORD: 'wrong' });
  expect(checked.problem).toMatch(/system id or password/);
  expect(await gateway.send({ to, text: 'Hi' })).toMatchObject({ outcome: 'permanent' });
  const right = createSmppGateway({ ...settings, password: 'secret' });
  expect(await right.check()).toEqual({ ok: true });
  await server.close();
  expect((await right.check()).problem).toMatch(/Nothing is listening/);
  await until(async () => expect((await gateway.send({ to, text: 'Hi' })).outcome).toBe('temporary'));
});

test('receipts name their part, and only final ones are passed on', async () => {
  const { server, onReceipt, onText } = await setUp();
  expect(await server.deliverReceipt('A1', 'ENROUTE')).toBe(0);
  await server.deliverReceipt('00A1', 'DELIVRD');
  await server.deliverReceipt('x', 'x', { receipted_message_id: 'A2', message_state: 5 });
  expect(onReceipt.mock.calls.flat()).toEqual([
    { partId: 'a1', status: 'delivered', reason: null },
    { partId: 'a2', status: 'failed', reason: 'The text could not be delivered to this number.' },
  ]);
  expect(onText).not.toHaveBeenCalled();
});

test.each([
  ['decimal', '0000000161', 'a1'],
  ['hex', 'A1', '161'],
])('a %s receipt id is converted', async (base, written, partId) => {
  const { server, onReceipt } = await setUp({ SMPP_RECEIPT_IDS: base });
  await server.deliverReceipt(written, 'DELIVRD');
  expect(onReceipt.mock.calls).toMatchObject([[{ partId }]]);
});

test('a reply is acknowledged only once it is stored', async () => {
  const { server, onText } = await setUp();
  onText.mockRejectedValueOnce(new Error('Database down'));
  expect(await server.deliverText('Stop.')).toBe(0x64);
  expect(await server.deliverText('Stop.')).toBe(0);
  expect(onText).toHaveBeenLastCalledWith({ from: to, text: 'Stop.', keyword: 'stop' });
});

test('long replies are joined once, in any order and across a rebind', async () => {
  const { server, texts, rebound } = await setUp();
  await server.deliverText('\udf89 two', { data_coding: 8 }, [5, 0, 3, 7, 2, 2]);
  server.dropConnections();
  await rebound();
  await server.deliverText('one \ud83c', { data_coding: 8 }, [5, 0, 3, 7, 2, 1]);
  await server.deliverText('one \ud83c', { data_coding: 8 }, [5, 0, 3, 7, 2, 1]);
  await server.deliverText('wide ', {}, [6, 8, 4, 1, 7, 2, 1]);
  await server.deliverText('reference', {}, [6, 8, 4, 1, 7, 2, 2]);
  for (const index of [1, 2]) {
    await server.deliverText(`s${index}`, {
      sar_msg_ref_num: 7,
      sar_total_segments: 2,
      sar_segment_seqnum: index,
    });
  }
  await server.deliverText('', { data_coding: 0, message_payload: 'payload' });
  expect(texts()).toEqual(['one 🎉 two', 'wide reference', 's1s2', 'payload']);
});

test.each(['waiting', 'closing'])('a reply with a missing part is kept after %s', async (how) => {
  const { server, gateway, texts } = await setUp({}, how === 'waiting' ? { missingPartMs: 5 } : {});
  await server.deliverText('I can ', {}, [5, 0, 3, 7, 2, 1]);
  if (how === 'closing') await gateway.close();
  await until(() => expect(texts()).toEqual(['I can […]']));
});
