import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions } from '../../hooks/useFight';
import { isCharacter } from '../../rules/combat/fight';
import { formHasOwnHp } from '../../rules/edition';
import { shapeOf } from '../../services/fights/commands';
import { MonsterPicker } from '../Bestiary/MonsterPicker';
import { Menu } from '../Kit';

/** Asks whose form a combatant takes and, where the edition makes it matter, by what means. */
export function useFormChange() {
  const { open, run } = useFeedback();
  const { actAloud, fight } = useFightActions();
  return async (combatant) => {
    const { edition } = fight().encounter;
    const row = await open(MonsterPicker, { edition, title: `A form for ${combatant.name}` });
    const shape = row && (await run(shapeOf, row, edition));
    if (!shape) return;
    const taking = (wildShape) => () => actAloud({ type: 'takeForm', id: combatant.id, shape, wildShape });
    if (formHasOwnHp(edition) || !isCharacter(combatant)) return taking(false)();
    await open(Menu, {
      title: shape.name,
      options: [
        { title: `Polymorph: ${shape.maxHp} temporary HP`, icon: 'auto-fix', onPress: taking(false) },
        { title: `Wild Shape: ${combatant.level ?? 1} temporary HP`, icon: 'paw', onPress: taking(true) },
      ],
    });
  };
}
