import { Worker } from 'node:worker_threads';
import { extractCv } from '../adapters/cv/extractCv';
import type { ReadingRequest } from '../adapters/cv/reading';

// A heap limit misses buffers and decoded images, so a second thread watches the whole process.
// It also ends a stuck reader whose server has gone.
const WATCHDOG = `
  const { parentPort, workerData: { memoryBytes, server } } = require('node:worker_threads');
  parentPort.once('message', () => setInterval(() => {
    if (process.memoryUsage.rss() > memoryBytes || process.ppid !== server) process.kill(process.pid, 'SIGKILL');
  }, 25));
`;
const workerData = { memoryBytes: Number(process.argv[2]), server: process.ppid };
const watchdog = new Worker(WATCHDOG, { eval: true, workerData, execArgv: [] });

// Ctrl+C reaches the whole process group. The server decides when its readers stop.
process.on('SIGINT', () => {});
process.on('disconnect', () => process.exit());
process.once('message', () => watchdog.postMessage('watch'));
process.on('message', async ({ bytes, ocr }: ReadingRequest) => process.send?.(await extractCv(bytes, ocr)));
watchdog.once('online', () => process.send?.('ready'));
