export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
  /** Names the durable copy that the queue made, which is read in place of `uri`. */
  keptAs?: string;
}
