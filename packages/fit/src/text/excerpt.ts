import type { Span } from './tokenise';

export interface Excerpt {
  text: string;
  /** Ranges in `text`, in order and never overlapping. */
  highlights: Span[];
}

const BEFORE = 50;
const AFTER = 90;

function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** Whole words around `focus`, stopping at the ends of its line. */
function surroundings(text: string, focus: Span): Span {
  let before = text.slice(Math.max(0, focus.start - BEFORE), focus.start);
  if (before.includes('\n')) before = before.slice(before.lastIndexOf('\n') + 1);
  else if (focus.start > BEFORE) before = before.replace(/^\S*/, '');
  let after = text.slice(focus.end, focus.end + AFTER);
  if (after.includes('\n')) after = after.slice(0, after.indexOf('\n'));
  else if (focus.end + AFTER < text.length) after = after.replace(/\S*$/, '');
  return { start: focus.start - before.trimStart().length, end: focus.end + after.trimEnd().length };
}

/** A one-line quotation around `focus`, with every span that falls inside it highlighted. */
export function excerptAround(text: string, focus: Span, spans: readonly Span[]): Excerpt {
  const { start, end } = surroundings(text, focus);
  const plain = (from: number, to: number): string => text.slice(from, to).replace(/\s+/g, ' ');
  const highlights: Span[] = [];
  let quote = /\S[^\S\n]*$/.test(text.slice(Math.max(0, start - BEFORE), start)) ? '…' : '';
  let cursor = start;
  for (const span of mergeSpans(spans.filter((inside) => inside.start >= start && inside.end <= end))) {
    quote += plain(cursor, span.start);
    const from = quote.length;
    quote += plain(span.start, span.end);
    highlights.push({ start: from, end: quote.length });
    cursor = span.end;
  }
  quote += plain(cursor, end);
  return { text: /^[^\S\n]*\S/.test(text.slice(end, end + AFTER)) ? `${quote}…` : quote, highlights };
}
