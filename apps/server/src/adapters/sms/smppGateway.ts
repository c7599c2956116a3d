import { randomInt } from 'node:crypto';
import type { Pdu } from 'smpp';
import { keepConnected, pause, type SendFailure } from '../delivery';
import type { SmsGateway, SmsHandlers } from './gateway';
import { smsKeywordOf } from './keywords';
import { PartJoiner } from './partJoiner';
import { refuseUnsendableSms } from './sendable';
import type { SmppSettings } from './settings';
import { SmppLink } from './smppLink';
import { isReceipt, normalPartId, readReceipt, readTextPart, submitsFor } from './smppMessages';
import { asksToSlowDown, submitFailure } from './smppStatus';

const DEFAULT_TIMING = {
  answerMs: 20_000,
  enquireMs: 30_000,
  reconnectMs: 1000,
  slowDownMs: 1000,
  missingPartMs: 5 * 60_000,
};
const THROTTLED_RETRIES = 3;
const NOT_CONNECTED: SendFailure = {
  outcome: 'temporary',
  reason: 'The SMS provider is not connected just now.',
};
const UNCONFIRMED: SendFailure = {
  outcome: 'unknown',
  reason: 'The connection was lost before the SMS provider confirmed. The text may have gone out.',
};

export function createSmppGateway(
  settings: SmppSettings,
  overrides: Partial<typeof DEFAULT_TIMING> = {},
): SmsGateway {
  const timing = { ...DEFAULT_TIMING, ...overrides };
  const stopping = new AbortController();
  let link: SmppLink | undefined;
  let binding: Promise<SendFailure | null> = Promise.resolve(NOT_CONNECTED);
  let running: Promise<void> | undefined;
  let turns = Promise.resolve();
  let nextTurnAt = 0;
  let reference = randomInt(256);

  /** Parts leave one at a time, at the provider's rate. */
  function takeTurn(): Promise<void> {
    turns = turns.then(async () => {
      while (nextTurnAt > performance.now() && !stopping.signal.aborted) {
        await pause(nextTurnAt - performance.now(), stopping.signal);
      }
      nextTurnAt = performance.now() + 1000 / settings.partsPerSecond;
    });
    return turns;
  }

  async function submit(fields: object): Promise<string | SendFailure> {
    for (let retries = 0; ; retries += 1) {
      await takeTurn();
      const unbound = await binding;
      if (unbound || !link || stopping.signal.aborted) return unbound ?? NOT_CONNECTED;
      const answer = await link.request('submit_sm', fields);
      if (answer === 'unsent') return NOT_CONNECTED;
      if (answer === 'lost') return UNCONFIRMED;
      const status = answer.command_status;
      if (status === 0) return normalPartId(answer.message_id ?? '');
      if (!asksToSlowDown(status) || retries === THROTTLED_RETRIES) return submitFailure(status);
      nextTurnAt = Math.max(nextTurnAt, performance.now() + timing.slowDownMs * 2 ** retries);
    }
  }

  async function run(handlers: SmsHandlers): Promise<void> {
    const joiner = new PartJoiner(
      timing.missingPartMs,
      (from, text) => handlers.onText({ from, text, keyword: smsKeywordOf(text) }),
      () => handlers.onProblem('An incomplete incoming text could not be stored.'),
    );

    async function deliver(pdu: Pdu): Promise<void> {
      try {
        if (!isReceipt(pdu)) return await joiner.add(readTextPart(pdu));
        const receipt = readReceipt(pdu, settings.receiptIds);
        if (receipt) await handlers.onReceipt(receipt);
      } catch (error) {
        handlers.onProblem(
          'An incoming text or receipt could not be stored. The provider is asked to repeat it.',
        );
        throw error;
      }
    }

    async function session(): Promise<void> {
      link = new SmppLink(settings, timing, deliver);
      binding = link.bind();
      const failure = await binding;
      await link.closed;
      if (stopping.signal.aborted) return;
      handlers.onProblem(failure?.reason ?? 'The connection to the SMS provider was lost.');
    }

    await keepConnected(session, timing.reconnectMs, stopping.signal);
    await joiner.flush();
  }

  return {
    simulated: false,

    start(handlers) {
      running ??= run(handlers);
    },

    async send(sms) {
      const refusal = refuseUnsendableSms(sms);
      if (refusal) return refusal;
      reference = (reference + 1) % 256;
      const submits = submitsFor(sms, settings.from, reference);
      const partIds: string[] = [];
      for (const fields of submits) {
        const result = await submit(fields);
        if (typeof result !== 'string') {
          if (partIds.length === 0) return result;
          // Sending it all again could show the first parts twice, so a person decides.
          const progress = `Only ${partIds.length} of ${submits.length} parts were confirmed.`;
          return { outcome: 'unknown', reason: `${progress} ${result.reason}` };
        }
        partIds.push(result);
      }
      return { outcome: 'accepted', partIds };
    },

    async check() {
      // Providers limit binds, so a running gateway is asked over the one it has.
      if (link && !(await binding) && typeof (await link.request('enquire_link')) !== 'string') {
        return { ok: true };
      }
      const trial = new SmppLink(settings, timing, () => Promise.reject(new Error('Only checking')));
      const failure = await trial.bind();
      await trial.close();
      return failure ? { ok: false, problem: failure.reason } : { ok: true };
    },

    async close() {
      stopping.abort();
      await link?.close();
      await running;
    },
  };
}
