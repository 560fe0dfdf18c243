// Plays one part of a score into a MIDI file, with a player's small unevenness.
import { writeMidi } from 'midi-file';

/** A tick is a millisecond. */
const TICKS_PER_SECOND = 1000;
/** The first downbeat comes this late, which puts the seam in the lull before it. */
const LEAD_IN = 60;
/** Time for the last notes and the room to die away. */
const TAIL = 8000;
const CONTROL = { bank: 0, pan: 10, expression: 11, reverb: 91 };
const DRUM_CHANNEL = 9;

const toMidiRange = (value) => Math.max(1, Math.min(127, Math.round(value)));

/** Wind and bowed notes grow and fade: expression over the length of a held note. */
const swell = (start, length) =>
  Array.from({ length: 16 }, (_, point) => ({
    at: start + (length * point) / 16,
    value: 104 + 23 * Math.sin(Math.PI * (point / 16) ** 0.7),
  }));

export function perform(part, notes, { stepMs, loopMs, between }) {
  const { program, bank = 0, drums, pan = 0, reverb = 70, hold = 0.97, strumMs = 0 } = part;
  const control = (at, name, value) => ({ at, type: 'controller', controllerType: CONTROL[name], value });
  const events = [
    ...(drums ? [] : [control(0, 'bank', bank)]),
    { at: 0, type: 'programChange', programNumber: program },
    control(0, 'pan', toMidiRange(64 + pan * 63)),
    control(0, 'reverb', reverb),
  ];

  const timed = notes.map((note) => ({
    ...note,
    at: LEAD_IN + note.start * stepMs + note.voice * strumMs + between(-7, 7),
  }));
  for (const { key, at, length, strength, voice } of timed) {
    // A key is let go before it is struck again, or the release would cut the new note short.
    const again = timed.find((later) => later.key === key && later.at > at)?.at ?? Infinity;
    const end = Math.min(at + length * stepMs * hold, again - 2);
    const velocity = toMidiRange(100 * strength + between(-4, 4));
    events.push({ at, type: 'noteOn', noteNumber: key, velocity });
    events.push({ at: end, type: 'noteOff', noteNumber: key, velocity: 0 });
    if (part.swells && voice === 0) {
      for (const point of swell(at, end - at)) {
        events.push(control(point.at, 'expression', end - at > 500 ? toMidiRange(point.value) : 116));
      }
    }
  }
  events.sort((a, b) => a.at - b.at).push({ at: loopMs + TAIL, type: 'endOfTrack', meta: true });

  const track = events.map(({ at, ...event }, index) => ({
    ...event,
    channel: drums ? DRUM_CHANNEL : 0,
    deltaTime: Math.round(at) - Math.round(events[index - 1]?.at ?? 0),
  }));
  const tempo = { deltaTime: 0, type: 'setTempo', meta: true, microsecondsPerBeat: 1e6 };
  const header = { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_SECOND };
  return Buffer.from(writeMidi({ header, tracks: [[tempo, ...track]] }));
}
