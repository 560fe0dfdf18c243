import { answerTo } from '../../rules/combat/effects/saves';
import { withRecent } from '../../rules/lists';
import { setDeviceValue } from '../../rules/records/changes';
import { Refusal } from '../../rules/refusal';
import { rollTest, saveCircumstances } from '../../rules/resolve/circumstances';
import { logAs } from '../errors';
import { loadCreature } from './creatures';

export const RECENT_EFFECTS = 'recentEffects';
const RECENT_KEPT = 6;

/** Only a convenience: if the disk refuses this, the fight's own save says so. */
export function rememberEffect({ records }, name) {
  const recent = () => withRecent(records.device(RECENT_EFFECTS), [name], RECENT_KEPT);
  records.commit(() => [setDeviceValue(RECENT_EFFECTS, recent())]).catch(logAs('remembering an effect'));
}

/** Rolls one of `waitingSaves` from its owner's stat block. Resolves to the command that answers it. */
export async function rollWaitingSave(app, save, edition) {
  const { combatant, effect, ability, dc } = save;
  const { saves, magicResistance } = await loadCreature(app, combatant, edition);
  if (!saves) throw new Refusal('This app has no stat block to roll that from.');
  const { failsBy, ...circumstances } = saveCircumstances(
    combatant,
    ability,
    magicResistance && Boolean(effect?.tiedTo),
  );
  if (failsBy) return answerTo(save, false);
  if (effect?.save.hurts && effect.save.onDamage === 'advantage') circumstances.advantage.push('damage');
  const { total } = rollTest(combatant, {
    kind: 'save',
    bonus: saves[ability],
    ...circumstances,
    edition,
    dieFor: () => app.die,
  });
  return answerTo(save, total >= dc, total);
}
