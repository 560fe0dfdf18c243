// The outside programs: FluidSynth plays MIDI, FFmpeg measures and encodes, and SoX draws spectrograms.
import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { RATE } from './signal.mjs';

export const SCRATCH = '.cache/music';
export const SOUNDFONT = process.env.SOUNDFONT ?? '/usr/share/sounds/sf3/MuseScore_General_Full.sf3';
export const INSTALL = 'On Debian: apt-get install fluidsynth ffmpeg sox musescore-general-soundfont';

const RAW = `-f f32le -ar ${RATE} -ac 2`.split(' ');

function run(program, args, sound) {
  const result = spawnSync(program, args, { input: sound, maxBuffer: Infinity });
  if (result.error?.code === 'ENOENT') throw new Error(`${program} is not installed. ${INSTALL}`);
  if (result.status !== 0) throw new Error(`${program} failed: ${result.stderr}`);
  return result;
}
const ffmpeg = (args, sound) => run('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], sound);
const soundOf = (bytes) => new Float32Array(new Uint8Array(bytes).buffer);

/** `room` runs from 0, a cupboard, to 1, a cathedral. */
export function synthesise(name, midi, room) {
  const [input, output] = [`${SCRATCH}/${name}.mid`, `${SCRATCH}/${name}.raw`];
  const settings = [
    'dynamic-sample-loading=1',
    'chorus.active=0',
    `reverb.room-size=${room}`,
    'reverb.damp=0.35',
    'reverb.width=1',
    'reverb.level=0.8',
  ].flatMap((setting) => ['-o', `synth.${setting}`]);
  writeFileSync(input, midi);
  run('fluidsynth', [
    ...`-niq -r ${RATE} -O float -T raw -F`.split(' '),
    output,
    ...settings,
    SOUNDFONT,
    input,
  ]);
  const sound = soundOf(readFileSync(output));
  rmSync(output);
  return sound;
}

/** EBU R 128: gated loudness in LUFS, its range in LU and, if asked for, the true peak in dBTP. */
export function measure(sound, peak = 'none') {
  const { stderr } = ffmpeg([...RAW, '-i', '-', '-af', `ebur128=peak=${peak}`, '-f', 'null', '-'], sound);
  const summary = stderr.toString().split('Summary:').at(-1);
  const figure = (label) => Number(new RegExp(`${label}:\\s+(\\S+)`).exec(summary)?.[1]);
  return { loudness: figure('I'), range: figure('LRA'), peak: figure('Peak') };
}

export function encode(sound, file) {
  // Noise substitution is off because it lets the two sides of the seam decode to unrelated noise.
  const options = '-c:a aac -b:a 128k -aac_pns 0 -bitexact -movflags +faststart'.split(' ');
  ffmpeg([...RAW, '-i', '-', ...options, file], sound);
}

export const decode = (file) => soundOf(ffmpeg(['-i', file, ...RAW, '-']).stdout);

/** Shows the lowest 6 kHz, where the notes are. */
export function drawSpectrogram(sound, picture) {
  const args = `-t f32 -r ${RATE} -c 2 - -n remix - rate 12k spectrogram -x 2000 -X 15 -y 513 -z 70 -Z -20 -o`;
  run('sox', [...args.split(' '), picture], sound);
}
