/** A run of text and where it sits, in points from the page's top left. `y` is the baseline. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
}

// As shares of the type size.
const WORD_GAP = 0.14;
const COLUMN_GAP = 1.2;
const LINE_STEP = 0.6;
const PARAGRAPH_STEP = 2;

const LEAST_COLUMN_LINES = 5;
/** A narrower side is dates or side headings, which belong with the line beside them. */
const LEAST_COLUMN_SHARE = 0.15;
const MOST_SPANNING_SHARE = 0.25;
const MOST_GUTTERS_TRIED = 200;

/** TeX draws an accent and its letter as separate glyphs. */
const LOOSE_ACCENT = /([\u00A8\u00B4\u00B8\u02C6\u02C7\u02D8-\u02DD])(\p{L})/gu;

/**
 * Most programs draw a page in reading order, so that order is kept.
 * Two columns that were drawn line by line across the page are taken apart.
 */
export function pageText(runs: TextRun[]): string {
  const lines = untangleColumns(joinRuns(runs));
  const text = lines.map((line, index) => separator(lines[index - 1], line) + line.text).join('');
  return text.replace(
    LOOSE_ACCENT,
    (_, accent: string, letter: string) => letter.replace('ı', 'i') + mark(accent),
  );
}

function mark(accent: string): string {
  return { '\u02C6': '\u0302', '\u02C7': '\u030C' }[accent] ?? accent.normalize('NFKD').trim();
}

function onSameLine(a: TextRun, b: TextRun): boolean {
  return Math.abs(a.y - b.y) < Math.max(a.size, b.size) * LINE_STEP;
}

function separator(before: TextRun | undefined, line: TextRun): string {
  if (!before) return '';
  if (onSameLine(before, line)) return ' ';
  return Math.abs(line.y - before.y) > line.size * PARAGRAPH_STEP ? '\n\n' : '\n';
}

/** Joins runs into pieces of a line, each ending at a gap too wide to be a space. */
function joinRuns(runs: TextRun[]): TextRun[] {
  const lines: TextRun[] = [];
  let spaced = false;
  for (const run of runs) {
    if (!run.text.trim()) {
      spaced ||= run.text !== '';
      continue;
    }
    const line = lines.at(-1);
    const gap = line ? (run.x - line.x - line.width) / run.size : Infinity;
    if (line && onSameLine(line, run) && Math.abs(gap) < COLUMN_GAP) {
      line.text += (spaced || gap > WORD_GAP ? ' ' : '') + run.text;
      line.width = run.x + run.width - line.x;
    } else lines.push({ ...run });
    spaced = false;
  }
  return lines;
}

type Side = 'left' | 'right' | 'spanning';

function sideOf(line: TextRun, gutter: number): Side {
  if (line.x >= gutter) return 'right';
  return line.x + line.width <= gutter ? 'left' : 'spanning';
}

function untangleColumns(lines: TextRun[]): TextRun[] {
  const gutter = findGutter(lines);
  if (gutter === undefined) return lines;
  // A line across both columns, such as a heading, closes the pair of columns before it.
  const bands: TextRun[][] = [[]];
  for (const line of lines) {
    if (sideOf(line, gutter) === 'spanning') bands.push([line], []);
    else bands.at(-1)?.push(line);
  }
  return bands.flatMap((band) => {
    const left = band.filter((line) => sideOf(line, gutter) === 'left');
    const right = band.filter((line) => sideOf(line, gutter) !== 'left');
    const returns = band.filter(
      (line, index) => line.x < gutter && (band[index - 1]?.x ?? 0) >= gutter,
    ).length;
    return returns >= LEAST_COLUMN_LINES - 1 && !isMostlyDates(left) && !isMostlyDates(right)
      ? [...left, ...right]
      : band;
  });
}

function isMostlyDates(lines: TextRun[]): boolean {
  return lines.filter((line) => /\b(?:19|20)\d\d\b/.test(line.text)).length >= lines.length / 2;
}

/** The left edge that most lines of a second column share, if the page has one. */
function findGutter(lines: TextRun[]): number | undefined {
  const starts = new Map<number, number>();
  for (const { x } of lines) starts.set(Math.floor(x) - 1, (starts.get(Math.floor(x) - 1) ?? 0) + 1);
  const total = lines.reduce((sum, line) => sum + line.text.length, 0);

  const candidates = [...starts]
    .filter(([, count]) => count >= LEAST_COLUMN_LINES)
    .slice(0, MOST_GUTTERS_TRIED)
    .map(([gutter]) => {
      const share = { gutter, left: 0, right: 0, spanning: 0 };
      for (const line of lines) share[sideOf(line, gutter)] += line.text.length / total;
      return share;
    })
    .filter(
      ({ left, right, spanning }) =>
        Math.min(left, right) >= LEAST_COLUMN_SHARE && spanning <= MOST_SPANNING_SHARE,
    );
  return candidates.sort((a, b) => a.spanning - b.spanning || a.gutter - b.gutter)[0]?.gutter;
}
