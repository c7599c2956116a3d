import { ImapFlow, type SearchObject } from 'imapflow';
import { describeConnectionError, keepConnected, pause } from '../delivery';
import type { Inbox, InboxHandlers } from './inbox';
import { parseMail } from './parseMail';
import type { ImapSettings } from './settings';

const DEFAULT_TUNING = {
  /** Room for a 20 MB CV in base64. */
  maxBytes: 30 * 1024 * 1024,
  /** A look this often retries mail whose handler failed, and notices a dead connection. */
  sweepMs: 60_000,
  reconnectMs: 1000,
};
type Tuning = typeof DEFAULT_TUNING;

const OVERSIZE_READ_BYTES = 256 * 1024;
const LOOK_BACK_MS = 30 * 24 * 3_600_000;
const HANDLED = 'HiredeckHandled';

/** Progress lives in the mailbox's flags, so that restarts and other processes share it. */
interface Marks {
  waiting: SearchObject;
  matched: string[];
  unmatched: string[];
}
const KEYWORD_MARKS: Marks = {
  waiting: { unKeyword: HANDLED },
  matched: ['\\Seen', HANDLED],
  unmatched: [HANDLED],
};
/** For servers that don't keep custom keywords. */
const STANDARD_MARKS: Marks = {
  waiting: { seen: false, flagged: false },
  matched: ['\\Seen'],
  unmatched: ['\\Flagged'],
};

function newClient({ host, port, security, login }: ImapSettings): ImapFlow {
  const client = new ImapFlow({
    host,
    port,
    secure: security === 'tls',
    doSTARTTLS: security === 'tls' ? undefined : security === 'starttls',
    auth: login,
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: 15_000,
  });
  // The connection closes after an error, and that is what is acted on.
  return client.on('error', () => undefined);
}

async function openMailbox(client: ImapFlow, name: string): Promise<Marks> {
  await client.connect();
  const { permanentFlags, readOnly } = await client.mailboxOpen(name);
  if (readOnly) throw Object.assign(new Error('Read-only mailbox'), { readOnly });
  return !permanentFlags || permanentFlags.has('\\*') ? KEYWORD_MARKS : STANDARD_MARKS;
}

function explain(error: unknown, settings: ImapSettings): string {
  const { authenticationFailed, mailboxMissing, readOnly, responseStatus } = error as Record<string, unknown>;
  if (authenticationFailed) return 'The IMAP server refused the user name or password.';
  if (readOnly) return `The mailbox "${settings.mailbox}" is read-only, so mail can't be marked as handled.`;
  if (mailboxMissing || responseStatus) {
    return `The IMAP server would not open the mailbox "${settings.mailbox}". Check its name.`;
  }
  return describeConnectionError(error, settings);
}

export function createImapInbox(settings: ImapSettings, overrides: Partial<Tuning> = {}): Inbox {
  const tuning = { ...DEFAULT_TUNING, ...overrides };
  const stopping = new AbortController();
  let running: Promise<void> | undefined;

  async function handle(client: ImapFlow, uid: number, marks: Marks, handlers: InboxHandlers): Promise<void> {
    const summary = await client.fetchOne(String(uid), { size: true }, { uid: true });
    if (!summary) return;
    const truncated = (summary.size ?? 0) > tuning.maxBytes;
    const maxLength = Math.min(tuning.maxBytes, OVERSIZE_READ_BYTES);
    const source = truncated ? { start: 0, maxLength } : true;
    const fetched = await client.fetchOne(String(uid), { source }, { uid: true });
    if (!fetched || !fetched.source) return;

    const mail = await parseMail(fetched.source, truncated).catch(() => null);
    if (!mail) handlers.onProblem(`Mail ${uid} could not be read, and stays in the mailbox.`);
    const matched = mail !== null && (await handlers.onMail(mail));
    // Marked only once stored: dying in between repeats a mail, and never loses one.
    const marked = await client.messageFlagsAdd([uid], matched ? marks.matched : marks.unmatched, {
      uid: true,
    });
    if (!marked) handlers.onProblem(`Mail ${uid} could not be marked as handled.`);
  }

  async function sweep(client: ImapFlow, marks: Marks, handlers: InboxHandlers): Promise<void> {
    const since = new Date(Date.now() - LOOK_BACK_MS);
    const uids = await client.search({ ...marks.waiting, since }, { uid: true });
    if (!uids) throw new Error('The search failed');
    for (const uid of uids) {
      if (stopping.signal.aborted || !client.usable) return;
      await handle(client, uid, marks, handlers).catch(() =>
        handlers.onProblem(`Mail ${uid} could not be stored. It will be tried again.`),
      );
    }
  }

  async function listen(handlers: InboxHandlers): Promise<void> {
    const client = newClient(settings);
    let news = new AbortController();
    const wake = (): void => news.abort();
    const hangUp = (): void => client.close();
    client.on('exists', wake).on('close', wake);
    stopping.signal.addEventListener('abort', hangUp);
    try {
      const marks = await openMailbox(client, settings.mailbox);
      while (client.usable) {
        news = new AbortController();
        await sweep(client, marks, handlers);
        if (news.signal.aborted) continue;
        // The next command ends the IDLE; a failure shows as a closed connection.
        client.idle().catch(() => undefined);
        await pause(tuning.sweepMs, news.signal);
      }
    } catch (error) {
      if (!stopping.signal.aborted) handlers.onProblem(explain(error, settings));
    } finally {
      stopping.signal.removeEventListener('abort', hangUp);
      hangUp();
    }
  }

  return {
    start(handlers) {
      running ??= keepConnected(() => listen(handlers), tuning.reconnectMs, stopping.signal);
    },

    async check() {
      const client = newClient(settings);
      try {
        await openMailbox(client, settings.mailbox);
        return { ok: true };
      } catch (error) {
        return { ok: false, problem: explain(error, settings) };
      } finally {
        client.close();
      }
    },

    async close() {
      stopping.abort();
      await running;
    },
  };
}
