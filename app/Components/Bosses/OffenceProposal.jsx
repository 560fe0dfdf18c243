import { useDeferredValue, useMemo } from 'react';
import { proposeOffence } from '../../rules/boss/offence';
import { USUAL_LEGENDARY_USES } from '../../rules/statblock/counters';
import { dotted, readInteger, signed, typedInteger } from '../../rules/text';
import { Button, Inline, Stack, Txt } from '../Kit';

/** The figures that the form's actions give, with a button to take them. It is absent while they match `figures`. */
export function OffenceProposal({ values, figures, onUse }) {
  const { name, traits, actions, bonusActions, legendary, legendaryUses } = useDeferredValue(values);
  const { dpr, attackBonus, saveDc } = useMemo(
    () =>
      proposeOffence({
        name,
        sections: { traits, actions, bonusActions, legendary },
        legendaryUses: readInteger(legendaryUses) ?? USUAL_LEGENDARY_USES,
      }),
    [name, traits, actions, bonusActions, legendary, legendaryUses],
  );
  const proposed = Object.entries({ dpr, attackBonus, saveDc }).filter(([, figure]) => figure !== null);
  if (!dpr || proposed.every(([key, figure]) => figure === figures[key])) return null;
  return (
    <Inline>
      <Stack grow>
        <Txt kind="small" color="muted">
          {`From its actions, spells aside: ${dotted(`${dpr} a round`, attackBonus !== null && `${signed(attackBonus)} to hit`, saveDc && `DC ${saveDc}`)}`}
        </Txt>
      </Stack>
      <Button
        title="Use"
        label="Use the figures from its actions"
        onPress={() =>
          onUse(Object.fromEntries(proposed.map(([key, figure]) => [key, typedInteger(figure)])))
        }
      />
    </Inline>
  );
}
