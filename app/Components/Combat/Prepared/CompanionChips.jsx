import { useDerived } from '../../../hooks/useDerived';
import { useFeedback } from '../../../hooks/useFeedback';
import { isCharacter } from '../../../rules/combat/fight';
import { canTakeForm } from '../../../rules/combat/forms';
import { companionsOf } from '../../../services/parties/companions';
import { shapeOfLine } from '../../../services/fights/commands';
import { describeMissing } from '../../../services/fights/recruiting';
import { addToFight } from '../../../store/fightActions';
import { Chip } from '../../Kit';
import { useFormChange } from '../useFormChange';

/** A character's own companions and forms. A tap brings one in, or changes them into it. */
export function CompanionChips({ fight, combatant, close }) {
  const { run, toast } = useFeedback();
  const forms = useFormChange();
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
    if (shape) await forms.become(combatant, shape, kind);
  }

  return companions.map((companion, at) => {
    const { name, kind, missing } = companion;
    const joins = kind === 'companion';
    if (missing || (!joins && !canTakeForm(combatant))) return null;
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
