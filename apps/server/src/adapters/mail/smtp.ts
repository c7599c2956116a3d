import type { Readable } from 'node:stream';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { describeConnectionError, type SendFailure } from '../delivery';
import { composeMail, oneLine, refuseUnsendableMail } from './compose';
import type { Mailer } from './mailer';
import type { SmtpSettings } from './settings';

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

interface WatchedMail extends SendMailOptions {
  onContent?: (content: Readable) => void;
}

// One-click unsubscribe counts only when both of its headers are signed.
const SIGNED_HEADERS =
  'From:Reply-To:To:Subject:Date:Message-ID:In-Reply-To:References:MIME-Version:Content-Type:' +
  'Content-Transfer-Encoding:Auto-Submitted:List-Unsubscribe:List-Unsubscribe-Post';

function explain(error: SmtpError, settings: SmtpSettings): string {
  if (error.code === 'EAUTH' && (error.responseCode ?? 500) >= 500) {
    return 'The mail server refused the user name or password.';
  }
  if (!error.responseCode || error.code === 'ETLS') return describeConnectionError(error, settings);
  const said = `It said: ${oneLine(error.response ?? '').slice(0, 300)}`;
  if (error.responseCode < 500) return `The mail server can't take mail just now. ${said}`;
  if (error.command === 'RCPT TO') return `The mail server refused this address. ${said}`;
  if (error.command === 'MAIL FROM') return `The mail server refused the sender. ${said}`;
  return `The mail server refused the message. ${said}`;
}

function failureOf(error: SmtpError, contentSent: boolean, settings: SmtpSettings): SendFailure {
  const status = error.responseCode ?? 0;
  if (contentSent && status < 400) {
    return {
      outcome: 'unknown',
      reason: 'The connection was lost before the mail server confirmed. The email may have gone out.',
    };
  }
  return { outcome: status >= 500 ? 'permanent' : 'temporary', reason: explain(error, settings) };
}

export function createSmtpMailer(settings: SmtpSettings): Mailer {
  const transport = createTransport({
    pool: true,
    maxConnections: settings.connections,
    maxRequeues: 1,
    host: settings.host,
    port: settings.port,
    secure: settings.security === 'tls',
    requireTLS: settings.security === 'starttls',
    ignoreTLS: settings.security === 'none',
    auth: settings.login ?? undefined,
    dkim: settings.dkim ? { ...settings.dkim, headerFieldNames: SIGNED_HEADERS } : undefined,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 120_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  // Nodemailer's errors don't say how far a send got; whether its content was read to the end does.
  transport.use('stream', ({ data, message }, done) => {
    const open = message.createReadStream.bind(message);
    message.createReadStream = (options): Readable => {
      const content = open(options);
      (data as WatchedMail).onContent?.(content);
      return content;
    };
    done();
  });

  return {
    simulated: false,
    address: settings.from,

    async send(mail) {
      const refusal = refuseUnsendableMail(mail);
      if (refusal) return refusal;
      const contents: Readable[] = [];
      const watched: WatchedMail = {
        ...composeMail(mail, settings),
        dsn: settings.asksForReports
          ? { id: mail.messageId, return: 'headers', notify: ['SUCCESS', 'FAILURE', 'DELAY'] }
          : undefined,
        onContent: (content) => contents.push(content),
      };
      try {
        await transport.sendMail(watched);
        return { outcome: 'accepted' };
      } catch (error) {
        const contentSent = contents.some((content) => content.readableEnded);
        return failureOf(error as SmtpError, contentSent, settings);
      }
    },

    async check() {
      try {
        await transport.verify();
        return { ok: true };
      } catch (error) {
        return { ok: false, problem: explain(error as SmtpError, settings) };
      }
    },

    async close() {
      transport.close();
    },
  };
}
