import { useDerived } from '../../../hooks/useDerived';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFight';
import { isCharacter } from '../../../rules/combat/fight';
import { companionsOf } from '../../../services/companions';
import { shapeOfLine } from '../../../services/fights/commands';
import { describeMissing } from '../../../services/fights/recruiting';
import { addToFight } from '../../../store/fightActions';
import { Chip } from '../../Kit';

/** A character's own companions and forms. A tap brings one in, or changes them into it. */
export function CompanionChips({ fight, combatant, close }) {
  const { run, toast } = useFeedback();
  const { actAloud } = useFightActions();
  const { edition } = fight.encounter;
  const companions = useDerived((app) => {
    const record = isCharacter(combatant) && app.records.get('characters', combatant.sourceId);
    return record ? companionsOf(app, record.companions, edition) : [];
  });

  async function join({ line }) {
    close();
    const missing = await run(addToFight, { monsters: [line], ally: true });
    if (missing?.length) toast(describeMissing(missing));
  }

  async function become({ line, kind }) {
    close();
    const shape = await run(shapeOfLine, line, edition);
    if (shape) actAloud({ type: 'takeForm', id: combatant.id, shape, wildShape: kind === 'wild shape' });
  }

  const canChange = !combatant.defeated && combatant.hp > 0;
  return companions.map((companion, at) => {
    const { name, kind, missing } = companion;
    const joins = kind === 'companion';
    if (missing || (!joins && !canChange)) return null;
    return (
      <Chip
        key={at}
        icon={joins ? 'plus' : 'paw'}
        iconColor="gold"
        text={name}
        label={joins ? `Bring in ${name}` : `Become ${name}`}
        once
        onPress={() => (joins ? join : become)(companion)}
      />
    );
  });
}
