// Prints the fit score of each job and CV pair, as the app shows it for a job with its suggested
// requirements and no questions. The folder's format is in docs/fit-score.md.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  compileRequirements,
  digestApplication,
  scoreFit,
  suggestRequirements,
  type JobAd,
} from '@hiredeck/fit';

type Scorer = (digest: Uint8Array) => number | 'unscored';

function readLines(folder: string, name: string): string[] {
  return readFileSync(join(folder, name), 'utf8').split(/\r?\n/).filter(Boolean);
}

function readById<Row, Value>(
  folder: string,
  name: string,
  prepare: (row: Row) => Value,
): Map<string, Value> {
  const rows = readLines(folder, name).map((line) => JSON.parse(line) as Row & { id: string | number });
  return new Map(rows.map((row) => [String(row.id), prepare(row)]));
}

function scorerFor(job: JobAd): Scorer {
  const requirements = suggestRequirements(job);
  const creditsOf = compileRequirements(requirements);
  const weights = requirements.map(({ weight }) => weight);
  return (digest) =>
    weights.length === 0 || digest.length === 0
      ? 'unscored'
      : scoreFit({ weights, credits: creditsOf(digest), answered: 0, asked: 0 });
}

function scorePairs(folder: string): string[] {
  const scorers = readById(folder, 'jobs.jsonl', scorerFor);
  const digests = readById(folder, 'cvs.jsonl', ({ text }: { text: string }) =>
    digestApplication({ cvText: text, answers: [], personal: [] }),
  );
  return readLines(folder, 'pairs.tsv').map((pair) => {
    const [job = '', cv = ''] = pair.split('\t');
    const [score, digest] = [scorers.get(job), digests.get(cv)];
    if (!score || !digest) throw new Error(`pairs.tsv names an unknown job or CV: ${job} ${cv}`);
    return `${job}\t${cv}\t${score(digest)}`;
  });
}

const folder = process.argv[2];
if (folder) {
  console.log(scorePairs(folder).join('\n'));
} else {
  console.error('Usage: npm run fit:score -- FOLDER (holding jobs.jsonl, cvs.jsonl and pairs.tsv)');
  process.exitCode = 2;
}
