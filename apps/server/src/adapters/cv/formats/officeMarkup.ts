import { SaxesParser } from 'saxes';

/** What a word processor's XML elements mean for the text, by name without the prefix. */
interface Markup {
  /** Characters count only inside these. */
  text: string[];
  /** Left out with all that they hold. */
  skipped: string[];
  /** Stand on lines of their own. */
  blocks: string[];
  characters: Map<string, string>;
}

export const WORD_MARKUP: Markup = {
  text: ['t'],
  // A text box is saved twice, the second time as a Fallback for old versions of Word.
  skipped: ['Fallback', 'del', 'moveFrom', 'pPr'],
  blocks: ['p', 'txbxContent'],
  characters: new Map(
    Object.entries({ tab: ' ', ptab: ' ', sym: ' ', br: '\n', cr: '\n', noBreakHyphen: '-' }),
  ),
};

export const ODT_MARKUP: Markup = {
  text: ['p', 'h'],
  skipped: ['tracked-changes', 'annotation', 'note-citation', 'binary-data', 'desc'],
  blocks: ['p', 'h', 'frame', 'custom-shape', 'note-body'],
  characters: new Map(Object.entries({ s: ' ', tab: ' ', 'line-break': '\n' })),
};

/** Walks every element, so text in tables, text boxes and content controls is found wherever it is nested. */
export function markupText(xml: string, markup: Markup): string {
  const pieces: string[] = [];
  let skipping = 0;
  let inText = 0;

  function cross(qualifiedName: string, step: 1 | -1): void {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (markup.skipped.includes(name)) skipping += step;
    if (markup.text.includes(name)) inText += step;
    if (skipping > 0) return;
    if (markup.blocks.includes(name) && pieces.at(-1) !== '\n') pieces.push('\n');
    const character = markup.characters.get(name);
    if (character && step === 1) pieces.push(character);
  }

  const parser = new SaxesParser();
  parser.on('opentag', (tag) => cross(tag.name, 1));
  parser.on('closetag', (tag) => cross(tag.name, -1));
  parser.on('text', (text) => {
    if (inText > 0 && skipping === 0) pieces.push(text);
  });
  parser.write(xml).close();
  return pieces.join('');
}
