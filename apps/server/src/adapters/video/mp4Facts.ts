import { open, type FileHandle } from 'node:fs/promises';

export interface Mp4Facts {
  seconds: number;
  playsOnIphone: boolean;
  isQuickTime: boolean;
}

interface Box {
  type: string;
  body: Buffer;
}

// Far above what a few minutes of video need, and low enough that a made-up file costs little.
const MOST_INDEX_BYTES = 8 * 1024 * 1024;
const MOST_BOXES = 20_000;
const MOST_TRACKS = 32;
const INDEX_BOXES = ['ftyp', 'moov', 'moof'];
/** H.264 Baseline, Main and High. */
const IPHONE_PROFILES = [66, 77, 100];
const VIDEO_ENTRY_BYTES = 78;

/** Reads only the index of an MP4 or MOV file. Null when the file is something else, or is cut short. */
export async function readMp4Facts(path: string): Promise<Mp4Facts | null> {
  const file = await open(path);
  try {
    return factsOf(await readIndex(file));
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  } finally {
    await file.close();
  }
}

async function readIndex(file: FileHandle): Promise<Box[]> {
  const { size: fileSize } = await file.stat();
  const read = async (at: number, length: number): Promise<Buffer> =>
    (await file.read(Buffer.alloc(length), 0, length, at)).buffer;
  const index: Box[] = [];
  for (let at = 0, held = 0, count = 0; at + 8 <= fileSize; count++) {
    const { type, start, size } = boxHeader(await read(at, 16), fileSize - at);
    const wanted = INDEX_BOXES.includes(type);
    if (wanted) held += size;
    if (held > MOST_INDEX_BYTES || count > MOST_BOXES) throw new RangeError('The index is too large.');
    if (wanted) index.push({ type, body: await read(at + start, size - start) });
    at += size;
  }
  return index;
}

function boxHeader(bytes: Buffer, remaining: number): { type: string; start: number; size: number } {
  const declared = bytes.readUInt32BE(0);
  const start = declared === 1 ? 16 : 8;
  const size = declared === 1 ? Number(bytes.readBigUInt64BE(8)) : declared || remaining;
  if (size < start || size > remaining) throw new RangeError('A box runs past its end.');
  return { type: bytes.toString('latin1', 4, 8), start, size };
}

function children(bytes: Buffer): Box[] {
  const boxes: Box[] = [];
  for (let at = 0; at + 8 <= bytes.length && boxes.length < MOST_BOXES;) {
    const { type, start, size } = boxHeader(bytes.subarray(at), bytes.length - at);
    boxes.push({ type, body: bytes.subarray(at + start, at + size) });
    at += size;
  }
  return boxes;
}

function findAll(boxes: Box[], ...[type, ...deeper]: string[]): Buffer[] {
  const bodies = boxes.filter((box) => box.type === type).map((box) => box.body);
  return deeper.length > 0 ? bodies.flatMap((body) => findAll(children(body), ...deeper)) : bodies;
}

/** A missing box is empty, so reading from it raises the same RangeError as reading past the end. */
function find(boxes: Box[], ...path: string[]): Buffer {
  return findAll(boxes, ...path)[0] ?? Buffer.alloc(0);
}

function factsOf(index: Box[]): Mp4Facts | null {
  const tracks = findAll(index, 'moov', 'trak').slice(0, MOST_TRACKS).map(children);
  const firstOfKind = (kind: string): Box[] | undefined =>
    tracks.find((track) => find(track, 'mdia', 'hdlr').toString('latin1', 8, 12) === kind);
  const [video, sound] = [firstOfKind('vide'), firstOfKind('soun')];
  if (!video) return null;
  return {
    seconds: trackSeconds(index, video),
    playsOnIphone: isIphonePicture(codecOf(video)) && (!sound || codecOf(sound)?.type === 'mp4a'),
    isQuickTime: find(index, 'ftyp').toString('latin1', 0, 2) === 'qt',
  };
}

function codecOf(track: Box[]): Box | undefined {
  return children(find(track, 'mdia', 'minf', 'stbl', 'stsd').subarray(8))[0];
}

function isIphonePicture(codec: Box | undefined): boolean {
  if (codec?.type !== 'avc1') return codec?.type === 'hvc1';
  return IPHONE_PROFILES.includes(
    find(children(codec.body.subarray(VIDEO_ENTRY_BYTES)), 'avcC').readUInt8(1),
  );
}

/** Adds up the frames themselves, because browsers record in fragments and leave the stated duration empty. */
function trackSeconds(index: Box[], track: Box[]): number {
  const afterDates = (header: Buffer): number => header.readUInt32BE(header.readUInt8(0) === 1 ? 20 : 12);
  const id = afterDates(find(track, 'tkhd'));
  const timings = find(track, 'mdia', 'minf', 'stbl', 'stts');
  let ticks = 0;
  for (let at = 8; at < timings.length; at += 8)
    ticks += timings.readUInt32BE(at) * timings.readUInt32BE(at + 4);

  const defaults = findAll(index, 'moov', 'mvex', 'trex').find((entry) => entry.readUInt32BE(4) === id);
  for (const fragment of findAll(index, 'moof', 'traf').map(children)) {
    const header = find(fragment, 'tfhd');
    if (header.readUInt32BE(4) !== id) continue;
    const flags = header.readUInt32BE(0);
    const frameTicksAt = 8 + (flags & 0x1 ? 8 : 0) + (flags & 0x2 ? 4 : 0);
    const frameTicks = flags & 0x8 ? header.readUInt32BE(frameTicksAt) : (defaults?.readUInt32BE(12) ?? 0);
    for (const run of findAll(fragment, 'trun')) ticks += runTicks(run, frameTicks);
  }
  return ticks / afterDates(find(track, 'mdia', 'mdhd'));
}

function runTicks(run: Buffer, usualFrameTicks: number): number {
  const [flags, frames] = [run.readUInt32BE(0), run.readUInt32BE(4)];
  if (!(flags & 0x100)) return frames * usualFrameTicks;
  const bytesOf = (...fields: number[]): number => 4 * fields.filter((field) => flags & field).length;
  const [first, step] = [8 + bytesOf(0x1, 0x4), bytesOf(0x100, 0x200, 0x400, 0x800)];
  let ticks = 0;
  for (let frame = 0; frame < frames; frame++) ticks += run.readUInt32BE(first + frame * step);
  return ticks;
}
