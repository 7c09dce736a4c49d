// Writes the session player's sounds to assets/sounds/ as 16-bit mono WAV files.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const ATTACK_SECONDS = 0.004;
const PEAK_AMPLITUDE = 0.8;
// Relative amplitudes of the first harmonics. The upper ones carry the tone on a phone speaker.
const HARMONIC_AMPLITUDES = [1, 0.35, 0.12];

const FREQUENCIES_HZ = { G4: 392, C5: 523.25, E5: 659.25, G5: 783.99, A5: 880, C6: 1046.5, E6: 1318.51 };

type Note = [pitch: keyof typeof FREQUENCIES_HZ, startSeconds: number, durationSeconds: number];

// prettier-ignore
const SOUNDS: Record<string, Note[]> = {
  'set-logged': [['E6', 0, 0.3], ['A5', 0, 0.2]],
  'ten-seconds-left': [['E5', 0, 0.16], ['E5', 0.2, 0.16]],
  'countdown-tick': [['A5', 0, 0.09]],
  'hold-started': [['E6', 0, 0.35]],
  'hold-ended': [['C6', 0, 0.16], ['C6', 0.18, 0.16], ['C6', 0.36, 0.4]],
  'rest-ended': [['C5', 0, 0.25], ['G5', 0.13, 0.25], ['C6', 0.26, 0.55]],
  'session-finished': [
    ['G4', 0, 0.25], ['C5', 0.12, 0.25], ['E5', 0.24, 0.25], ['G5', 0.36, 0.3],
    ['E5', 0.58, 0.8], ['G5', 0.58, 0.8], ['C6', 0.58, 0.9],
  ],
};

function sampleNote([pitch, startSeconds, durationSeconds]: Note, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - startSeconds;
  if (elapsedSeconds < 0 || elapsedSeconds >= durationSeconds) return 0;
  const envelope = Math.min(1, elapsedSeconds / ATTACK_SECONDS) * (1 - elapsedSeconds / durationSeconds) ** 2;
  const phase = 2 * Math.PI * FREQUENCIES_HZ[pitch] * elapsedSeconds;
  return (
    envelope *
    HARMONIC_AMPLITUDES.reduce((sum, amplitude, index) => sum + amplitude * Math.sin(phase * (index + 1)), 0)
  );
}

function synthesizeSamples(notes: Note[]): number[] {
  const durationSeconds = Math.max(...notes.map(([, start, duration]) => start + duration));
  const samples = Array.from({ length: Math.ceil(durationSeconds * SAMPLE_RATE) }, (_, index) =>
    notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE), 0),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

function encodeWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - WAV_HEADER_BYTES, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(synthesizeSamples(notes)));
}
