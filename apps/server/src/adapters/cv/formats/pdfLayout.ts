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

/**
 * Programs draw a paragraph in reading order, but not always a page: some go line by line across both columns,
 * and browsers may draw all the headings first.
 */
export function pageText(runs: TextRun[]): string {
  const drawn = joinRuns(runs);
  const gutter = findGutter(drawn);
  const paragraphs = inParagraphs(gutter === undefined ? drawn : untangleColumns(drawn, gutter));
  return inReadingOrder(paragraphs, gutter)
    .map(({ text }) => text)
    .join('\n\n');
}

function onSameLine(a: TextRun, b: TextRun): boolean {
  return Math.abs(a.y - b.y) < Math.min(a.size, b.size) * LINE_STEP;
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

/** What spans both columns, such as a heading, closes the pair of columns before it. */
function inBands<T extends TextRun>(pieces: T[], gutter: number): { band: T[]; left: T[]; right: T[] }[] {
  const bands: T[][] = [[]];
  for (const piece of pieces) {
    if (sideOf(piece, gutter) === 'spanning') bands.push([piece], []);
    else bands.at(-1)?.push(piece);
  }
  return bands.map((band) => ({
    band,
    left: band.filter(({ x }) => x < gutter),
    right: band.filter(({ x }) => x >= gutter),
  }));
}

function untangleColumns(lines: TextRun[], gutter: number): TextRun[] {
  return inBands(lines, gutter).flatMap(({ band, left, right }) => {
    const returns = band.filter(
      (line, index) => line.x < gutter && (band[index - 1]?.x ?? -Infinity) >= gutter,
    ).length;
    const tangled = returns >= LEAST_COLUMN_LINES - 1 && !isMostlyDates(left) && !isMostlyDates(right);
    return tangled ? [...left, ...right] : band;
  });
}

/** Its `y` is the first line's. */
interface Paragraph extends TextRun {
  last: TextRun;
}

function inParagraphs(lines: TextRun[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const line of lines) {
    const open = paragraphs.at(-1);
    const step = open ? (line.y - open.last.y) / line.size : Infinity;
    if (!open || step > PARAGRAPH_STEP || step < -LINE_STEP) {
      paragraphs.push({ ...line, last: line });
      continue;
    }
    const right = Math.max(open.x + open.width, line.x + line.width);
    open.text += (onSameLine(open.last, line) ? ' ' : '\n') + line.text;
    open.x = Math.min(open.x, line.x);
    open.width = right - open.x;
    open.last = line;
  }
  return paragraphs;
}

/** Goes by position where that is unambiguous, and otherwise keeps the order of drawing. */
function inReadingOrder(paragraphs: Paragraph[], gutter: number | undefined): Paragraph[] {
  const downward = paragraphs.toSorted((a, b) => a.y - b.y);
  const columns =
    gutter === undefined ? [downward] : inBands(downward, gutter).flatMap(({ left, right }) => [left, right]);
  const isStacked = (column: Paragraph[]): boolean =>
    column.every((paragraph, index) => paragraph.y > (column[index - 1]?.last.y ?? -Infinity));
  return columns.every(isStacked) ? columns.flat() : paragraphs;
}

function isMostlyDates(lines: TextRun[]): boolean {
  return lines.filter((line) => /\b(?:19|20)\d\d\b/.test(line.text)).length >= lines.length / 2;
}

/** The left edge of a second column, if the page has one: the edge that the least text crosses. */
function findGutter(lines: TextRun[]): number | undefined {
  const starts = new Map<number, number>();
  for (const { x } of lines) starts.set(Math.floor(x) - 1, (starts.get(Math.floor(x) - 1) ?? 0) + 1);
  const total = lines.reduce((sum, line) => sum + line.text.length, 0);

  const candidates = [...starts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MOST_GUTTERS_TRIED)
    .filter(([gutter]) => lines.filter(({ x }) => x >= gutter).length >= LEAST_COLUMN_LINES)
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
