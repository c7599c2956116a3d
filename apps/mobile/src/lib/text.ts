export interface TextRange {
  start: number;
  end: number;
}

export interface TextRun {
  text: string;
  marked: boolean;
}

/** Cuts text into marked and unmarked runs. Ranges may overlap, be unordered or pass the end. */
export function splitByRanges(text: string, ranges: readonly TextRange[]): TextRun[] {
  const runs: TextRun[] = [];
  let position = 0;
  const takeUpTo = (end: number, marked: boolean): void => {
    if (end <= position || position >= text.length) return;
    runs.push({ text: text.slice(position, end), marked });
    position = end;
  };
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    takeUpTo(start, false);
    takeUpTo(end, true);
  }
  takeUpTo(text.length, false);
  return runs;
}

const withoutCaseOrAccents = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function containsWords(text: string, search: string): boolean {
  const plain = withoutCaseOrAccents(text);
  return withoutCaseOrAccents(search)
    .split(/\s+/)
    .every((word) => plain.includes(word));
}

export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase() || '?';
}
