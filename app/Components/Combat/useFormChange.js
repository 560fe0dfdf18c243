import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions } from '../../hooks/useFightActions';
import { likelyCasters } from '../../rules/combat/effects/casters';
import { isCharacter } from '../../rules/combat/fight';
import { rowOf } from '../../rules/combat/mobs';
import { formHasOwnHp } from '../../rules/edition';
import { dotted } from '../../rules/text';
import { shapeOf } from '../../services/fights/commands';
import { MonsterPicker } from '../Bestiary/MonsterPicker';
import { Menu } from '../Kit';

/** `choose(combatant, casterId)` asks whose form it takes, and `become(combatant, shape)` by what means, unless that is given. */
export function useFormChange() {
  const { open, run } = useFeedback();
  const { actAloud, fight } = useFightActions();

  function become(combatant, shape, means) {
    const taking = (how) => () => actAloud({ type: 'takeForm', id: combatant.id, shape, ...how });
    if (means === 'wild shape') return taking({ wildShape: true })();
    const ownHp = formHasOwnHp(fight().encounter.edition);
    const casters = likelyCasters(fight()).filter(({ id }) => rowOf(fight(), id).length === 1);
    const wildShape = {
      title: dotted('Wild Shape', !ownHp && `${combatant.level ?? 1} temporary HP`),
      icon: 'paw',
      onPress: taking({ wildShape: true }),
    };
    return open(Menu, {
      title: `${combatant.name} as ${shape.name}`,
      subtitle: ownHp
        ? `The form has ${shape.maxHp} HP of its own.`
        : `Polymorph gives ${shape.maxHp} temporary HP.`,
      options: [
        !means && isCharacter(combatant) && wildShape,
        { title: 'With no concentration', icon: 'auto-fix', onPress: taking() },
        ...casters.map(({ id, name }) => ({
          title: `Polymorph by ${name}`,
          icon: 'link-variant',
          onPress: taking({ byId: id }),
        })),
      ],
    });
  }

  async function choose(combatant, byId) {
    const { edition } = fight().encounter;
    const row = await open(MonsterPicker, { edition, title: `A form for ${combatant.name}` });
    const shape = row && (await run(shapeOf, row, edition));
    if (shape && byId) actAloud({ type: 'takeForm', id: combatant.id, shape, byId });
    else if (shape) await become(combatant, shape);
  }

  return { choose, become };
}
