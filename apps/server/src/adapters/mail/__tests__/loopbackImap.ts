import { once } from 'node:events';
import hoodiecrow from 'hoodiecrow-imap';

/** An IMAP server on loopback. Without `keywords` it keeps only the standard flags. */
export async function startLoopbackImap({ keywords = true, ...options } = {}) {
  const server = hoodiecrow({
    plugins: ['IDLE'],
    users: { hiredeck: { password: 'secret' } },
    storage: { INBOX: { allowPermanentFlags: keywords }, '': {} },
    ...options,
  });
  const connections = new Set();
  server.connectionHandlers.push((connection) => {
    connections.add(connection);
    connection.socket.setNoDelay(true).on('close', () => connections.delete(connection));
  });
  server.listen(0, '127.0.0.1');
  await once(server.server, 'listening');
  const dropConnections = () => connections.forEach(({ socket }) => socket?.destroy());

  return {
    env: {
      IMAP_HOST: '127.0.0.1',
      IMAP_PORT: String(server.server.address().port),
      IMAP_USER: 'hiredeck',
      IMAP_PASSWORD: 'secret',
    },
    deliver(source: string | Buffer, flags: string[] = []) {
      server.appendMessage('INBOX', flags, new Date(), Buffer.from(source).toString('binary'));
    },
    /** Each mail's flags, in order of arrival. */
    flags: (): string[][] => server.getMailbox('INBOX').messages.map(({ flags }) => flags.toSorted()),
    idlers: () => [...connections].filter((connection) => connection.directNotifications).length,
    dropConnections,
    close() {
      dropConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
