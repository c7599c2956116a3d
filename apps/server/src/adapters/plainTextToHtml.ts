import escapeHtml from 'escape-html';

/** Escaped HTML that keeps the text's paragraphs and line breaks. */
export function plainTextToHtml(text: string): string {
  return escapeHtml(text.trim())
    .split(/\r?\n(?:[ \t]*\r?\n)+/)
    .map((paragraph) => `<p>${paragraph.replace(/\r?\n/g, '<br/>')}</p>`)
    .join('');
}
