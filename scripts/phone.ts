// Runs the server and Metro for a phone on the same network. Arguments go to `expo start`.
import { randomBytes } from 'node:crypto';
import os from 'node:os';
import { buildServer, SERVER_ENTRY } from './lib/builds';
import { fail, runExpo } from './lib/commands';
import { networkAddress } from './lib/networkAddress';
import { spawnServer } from './lib/serverProcess';

async function main(): Promise<void> {
  const host = process.env.HOST ?? '0.0.0.0';
  const address = host === '0.0.0.0' ? networkAddress(os.networkInterfaces()) : host;
  if (!address) return fail("This computer isn't on a network. Join the phone's Wi-Fi, or set HOST.");

  await buildServer();
  const secret = randomBytes(12).toString('hex');
  const server = await spawnServer(SERVER_ENTRY, { ...process.env, HOST: host, LOCAL_SECRET: secret });
  const serverUrl = `http://${address}:${new URL(server.url).port}`;
  console.log(
    `\nServer: ${serverUrl}\nSecret: ${secret}\nScan the QR code below to open the app in Expo Go.\n`,
  );

  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopping.abort());
  const env = {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    EXPO_PUBLIC_LOCAL_SECRET: secret,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  };
  try {
    await runExpo(['start', ...process.argv.slice(2)], env, stopping.signal);
  } catch (error) {
    if (!stopping.signal.aborted) throw error;
  } finally {
    await server.stop();
  }
}

await main().catch(fail);
