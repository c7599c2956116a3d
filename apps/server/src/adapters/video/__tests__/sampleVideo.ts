import { readFileSync } from 'node:fs';

/** Three seconds of a plain colour with silence, made with ffmpeg. The streamed ones state no duration. */
export type SampleVideo = 'h264.mp4' | 'h264-streamed.mp4' | 'mpeg4.mp4' | 'vp8-streamed.webm';

export function sampleVideo(name: SampleVideo = 'h264.mp4'): Buffer {
  return readFileSync(new URL(`./samples/${name}`, import.meta.url));
}
