import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

type Step = 'recipient' | 'content';
/** A status to refuse with, or a dropped connection. Dropping at `content` keeps the mail. */
type Fault = number | 'drop';

/** An SMTP server on loopback. `options` go to smtp-server. */
export async function startLoopbackSmtp(options = {}) {
  const received: { to: string[]; source: Buffer; envelope: object; secure: boolean }[] = [];
  const faults: Record<Step, Fault[]> = { recipient: [], content: [] };
  const sockets = new Set();
  let connections = 0;

  function answer(fault: Fault | undefined, session, done) {
    if (fault === 'drop') {
      return [...sockets].find((socket) => socket.remotePort === session.remotePort).destroy();
    }
    done(fault && Object.assign(new Error('Not today'), { responseCode: fault }));
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    hideDSN: false,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: (_address, session, done) => answer(faults.recipient.shift(), session, done),
    async onData(stream, session, done) {
      const source = await buffer(stream).catch(() => null);
      if (!source) return;
      const fault = faults.content.shift();
      const { envelope, secure } = session;
      const to = envelope.rcptTo.map(({ address }) => address);
      if (typeof fault !== 'number') received.push({ to, source, envelope, secure });
      answer(fault, session, done);
    },
    ...options,
  });
  server.on('error', () => undefined);
  server.server.on('connection', (socket) => {
    connections += 1;
    sockets.add(socket.setNoDelay(true).on('close', () => sockets.delete(socket)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    env: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(server.server.address().port),
      SMTP_USER: 'hiredeck',
      SMTP_PASSWORD: 'secret',
      MAIL_FROM: 'jobs@acme.example',
    },
    received,
    connections: () => connections,
    failNext: (step: Step, fault: Fault) => faults[step].push(fault),
    dropConnections,
    close() {
      dropConnections();
      return new Promise((resolve) => server.server.close(resolve));
    },
  };
}
