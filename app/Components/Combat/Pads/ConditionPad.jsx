import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useApp } from '../../../hooks/useApp';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFightActions';
import { useDeviceValue } from '../../../hooks/useRecords';
import { namesOf } from '../../../rules/combat/logWords';
import {
  conditionNamed,
  EXHAUSTION,
  has,
  isImmuneTo,
  OFFERED_CONDITIONS,
} from '../../../rules/combat/conditions';
import { findIn } from '../../../rules/combat/fight';
import { LIMITS } from '../../../rules/limits';
import { name } from '../../../rules/records/fields';
import { parseOrThrow } from '../../../rules/records/forms';
import { RECENT_EFFECTS, rememberEffect } from '../../../services/fights/effects';
import { Chip, Chips, Prompt } from '../../Kit';
import { targetsTitle } from './DamagePad';
import { DurationChoice } from './DurationChoice';
import { Panel } from './Panel';

/** One tap adds a condition to every target, or removes one that they all have. */
export function ConditionPad({ fight, pad, controls }) {
  const { act } = useFightActions();
  const { open, toast } = useFeedback();
  const app = useApp();
  const recent = useDeviceValue(RECENT_EFFECTS) ?? [];
  const [ending, setEnding] = useState({ duration: null, casterId: null });
  const { duration, casterId } = ending;
  const ids = pad.targets.map((target) => target.id);
  const chosen = ids.map((id) => findIn(fight, id));
  const allHave = (condition) => ids.length > 0 && chosen.every((combatant) => has(combatant, condition));
  const immuneTo = (condition) => chosen.filter((combatant) => isImmuneTo(combatant, condition));
  const conditions = [
    ...new Set([...OFFERED_CONDITIONS, ...recent, ...chosen.flatMap((combatant) => combatant.conditions)]),
  ];

  function add(condition) {
    controls.close();
    act({
      type: 'addCondition',
      ids,
      condition,
      duration,
      ...(casterId && { byId: casterId, concentration: true }),
    });
    if (!OFFERED_CONDITIONS.includes(condition)) rememberEffect(app, condition);
    const immune = immuneTo(condition);
    if (!immune.length) return;
    const takeOff = () => act({ type: 'removeCondition', ids: immune.map(({ id }) => id), condition });
    const text = `${namesOf(immune)} ${immune.length > 1 ? 'are' : 'is'} immune to ${condition}.`;
    toast(text, { label: 'Take it off', run: takeOff });
  }

  function choose(condition) {
    if (!allHave(condition) || duration || casterId || condition === EXHAUSTION) return add(condition);
    controls.close();
    return act({ type: 'removeCondition', ids, condition });
  }

  const addCustom = () =>
    open(Prompt, {
      title: 'Custom condition',
      label: 'Condition',
      confirm: 'Add',
      submit: (text) => add(conditionNamed(parseOrThrow(name('A condition', LIMITS.condition), text))),
    });

  return (
    <Panel title={targetsTitle(chosen)} hint="Tap rows to target" close={controls.close}>
      <DurationChoice fight={fight} ownerId={pad.openerId} value={ending} onChange={setEnding} />
      <ScrollView>
        <Chips>
          {conditions.map((condition) => (
            <Chip
              key={condition}
              text={immuneTo(condition).length ? `${condition} (immune)` : condition}
              color={immuneTo(condition).length ? 'muted' : 'arcane'}
              selected={allHave(condition)}
              disabled={!ids.length}
              once
              onPress={() => choose(condition)}
            />
          ))}
          <Chip text="Custom…" icon="pencil" disabled={!ids.length} onPress={addCustom} />
        </Chips>
      </ScrollView>
    </Panel>
  );
}
