import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export interface Build {
  label: string;
  /** Files and folders. Tests inside them are left out. */
  inputs: string[];
  output: string;
  make(folder: string): Promise<void>;
}

const STAMP = '.inputs';

/** Builds beside the output and then swaps, so that a failed build leaves the last good one. */
export async function buildIfStale({ label, inputs, output, make }: Build): Promise<void> {
  const wanted = fingerprint(inputs);
  const stamp = path.join(output, STAMP);
  const isCurrent = (): boolean => fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === wanted;
  if (isCurrent()) return;

  console.log(`Building ${label}…`);
  const draft = `${output}.${process.pid}`;
  try {
    await make(draft);
    // Another process may have finished the same build, and be running it.
    if (isCurrent()) return;
    fs.writeFileSync(path.join(draft, STAMP), wanted);
    fs.rmSync(output, { recursive: true, force: true });
    fs.renameSync(draft, output);
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
}

export function filesIn(target: string): string[] {
  const stats = fs.statSync(target, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [target] : [];
  return fs
    .readdirSync(target)
    .filter((name) => name !== '__tests__')
    .sort()
    .flatMap((name) => filesIn(path.join(target, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const input of inputs) {
    for (const file of filesIn(input))
      hash.update(`${path.relative(input, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}
