import { answerTo } from '../../rules/combat/effects/saves';
import { rollD20 } from '../../rules/dice';
import { setDeviceValue } from '../../rules/records/changes';
import { Refusal } from '../../rules/refusal';
import { readSaves } from '../../rules/statblock/rollable';
import { logAs } from '../errors';
import { blockOf } from './recruiting';

export const RECENT_EFFECTS = 'recentEffects';
const RECENT_KEPT = 6;

/** Only a convenience: if the disk refuses this, the fight's own save says so. */
export function rememberEffect({ records }, name) {
  const recent = () => [...new Set([name, ...(records.device(RECENT_EFFECTS) ?? [])])].slice(0, RECENT_KEPT);
  records.commit(() => [setDeviceValue(RECENT_EFFECTS, recent())]).catch(logAs('remembering an effect'));
}

/** Rolls one of `waitingSaves` from its owner's stat block. Resolves to the command that answers it. */
export async function rollWaitingSave(app, save, edition) {
  const block = await blockOf(app, save.combatant, edition);
  if (!block) throw new Refusal('This app has no stat block to roll that from.');
  const { total } = rollD20(readSaves(block)[save.ability], app.die);
  return answerTo(save, total >= save.dc, total);
}
