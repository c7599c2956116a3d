import { once } from 'node:events';
import smpp from 'smpp';

/** A status to answer with (0 accepts), or a dropped connection. */
type Fault = number | 'drop';

/** An SMPP provider on loopback. Accepted parts get the ids 000000A1, 000000A2 and so on. */
export async function startLoopbackSmpp(options = {}) {
  const submitted = [];
  const faults: Fault[] = [];
  const state = { binds: 0, enquiries: 0, answersEnquiries: true };
  let bound;

  const server = smpp.createServer(options, (session) => {
    session.socket.setNoDelay(true);
    session.on('error', () => session.destroy());
    session.on('bind_transceiver', (pdu) => {
      const allowed = pdu.password === 'secret';
      session.send(pdu.response({ command_status: allowed ? 0 : 0x0e }));
      if (!allowed) return;
      bound = session;
      state.binds += 1;
    });
    session.on('enquire_link', (pdu) => {
      state.enquiries += 1;
      if (state.answersEnquiries) session.send(pdu.response());
    });
    session.on('unbind', (pdu) => session.send(pdu.response()));
    session.on('submit_sm', (pdu) => {
      const fault = faults.shift();
      if (fault && typeof fault === 'number') return session.send(pdu.response({ command_status: fault }));
      submitted.push(pdu);
      if (fault === 'drop') return session.destroy();
      const id = (0xa0 + submitted.length).toString(16).toUpperCase().padStart(8, '0');
      session.send(pdu.response({ message_id: id }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Sends a request to the bound client, and gives the status of its answer. */
  const ask = (command: string, fields = {}) =>
    new Promise((resolve) => bound[command](fields, (answer) => resolve(answer.command_status)));
  const dropConnections = () => [...server.sessions].forEach((session) => session.destroy());

  return {
    env: {
      SMPP_HOST: '127.0.0.1',
      SMPP_PORT: String(server.address().port),
      SMPP_SYSTEM_ID: 'hiredeck',
      SMPP_PASSWORD: 'secret',
      SMPP_PARTS_PER_SECOND: '1000',
      SMS_FROM: '+15550199',
    },
    submitted,
    state,
    ask,
    failNext: (...next: Fault[]) => faults.push(...next),
    deliverText: (message: string, fields = {}, header?: number[]) =>
      ask('deliver_sm', {
        source_addr: '15550100',
        source_addr_ton: 1,
        short_message: header ? { udh: Buffer.from(header), message } : message,
        ...fields,
      }),
    deliverReceipt: (id: string, stat: string, fields = {}) =>
      ask('deliver_sm', {
        esm_class: 0x04,
        short_message: `id:${id} sub:001 dlvrd:001 done date:2701060900 stat:${stat} err:000 text:Hi`,
        ...fields,
      }),
    dropConnections,
    close() {
      dropConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
