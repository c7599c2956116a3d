declare module 'word-extractor' {
  type PartReader = (options?: { filterUnicode?: boolean; includeFooters?: boolean }) => string;

  export default class WordExtractor {
    extract(
      file: Buffer,
    ): Promise<Record<'getBody' | 'getHeaders' | 'getFooters' | 'getFootnotes' | 'getTextboxes', PartReader>>;
  }
}
