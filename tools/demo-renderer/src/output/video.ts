import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { FRAME_RATE } from '../clip/timeline';
import type { RgbaImage } from '../render/scene-renderer';

// aq-mode 3 spends bits on dark gradients, which keeps the floor from banding.
const ENCODER_ARGUMENTS = [
  ['-vf', 'scale=out_color_matrix=bt709:flags=bilinear+accurate_rnd', '-pix_fmt', 'yuv420p'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1', '-color_range', 'tv'],
  ['-c:v', 'libx264', '-preset', 'medium', '-crf', '23', '-aq-mode', '3', '-threads', '1'],
  ['-an', '-movflags', '+faststart'],
].flat();

/** Encodes an H.264 file without an audio track. */
export async function writeVideo(path: string, images: RgbaImage[]): Promise<void> {
  const { width, height } = images[0];
  const input = [
    '-f',
    'rawvideo',
    '-pix_fmt',
    'rgba',
    '-s',
    `${width}x${height}`,
    '-r',
    `${FRAME_RATE}`,
    '-i',
    '-',
  ];
  const ffmpeg = spawn('ffmpeg', ['-y', '-loglevel', 'error', ...input, ...ENCODER_ARGUMENTS, path], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(Readable.from(images.map((image) => image.data)), ffmpeg.stdin),
  ]);
  if (ffmpeg.exitCode !== 0)
    throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} while writing ${path}`);
}
