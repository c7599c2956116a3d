export interface TextPart {
  from: string;
  text: string;
  reference: number;
  total: number;
  /** From 1. */
  index: number;
}

interface LongText {
  from: string;
  parts: (string | undefined)[];
  handedOver: boolean;
  timer: NodeJS.Timeout;
}

/** Joins the parts of incoming long texts, which come in any order and can repeat. */
export class PartJoiner {
  private readonly texts = new Map<string, LongText>();

  constructor(
    private readonly waitMs: number,
    private readonly onText: (from: string, text: string) => Promise<void>,
    private readonly onLost: () => void,
  ) {}

  async add({ from, text, reference, total, index }: TextPart): Promise<void> {
    if (total < 2 || index < 1 || index > total) return this.onText(from, text);
    const key = `${from} ${reference} ${total}`;
    // Other words in a place already filled mean that the phone has reused the reference.
    if ((this.texts.get(key)?.parts[index - 1] ?? text) !== text) void this.release(key);
    const long = this.texts.get(key) ?? {
      from,
      parts: Array.from<string | undefined>({ length: total }),
      handedOver: false,
      timer: setTimeout(() => void this.release(key), this.waitMs),
    };
    this.texts.set(key, long);
    long.parts[index - 1] = text;
    if (!long.parts.includes(undefined)) await this.handOver(long);
  }

  /** Hands over whatever is still incomplete. */
  async flush(): Promise<void> {
    await Promise.all([...this.texts.keys()].map((key) => this.release(key)));
  }

  private async release(key: string): Promise<void> {
    const long = this.texts.get(key);
    if (!long) return;
    this.texts.delete(key);
    clearTimeout(long.timer);
    await this.handOver(long).catch(this.onLost);
  }

  private async handOver(long: LongText): Promise<void> {
    if (long.handedOver) return;
    long.handedOver = true;
    try {
      await this.onText(long.from, long.parts.map((part) => part ?? '[…]').join(''));
    } catch (error) {
      long.handedOver = false;
      throw error;
    }
  }
}
