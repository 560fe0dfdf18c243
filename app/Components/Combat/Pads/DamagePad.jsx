import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFightActions';
import { findIn } from '../../../rules/combat/fight';
import { conditionalDefences, isDead, isDown } from '../../../rules/combat/hitPoints';
import { namesOf } from '../../../rules/combat/logWords';
import { idsOf } from '../../../rules/lists';
import { capitalised, counted } from '../../../rules/text';
import { Button, Confirm, LinkButton, Toggle } from '../../Kit';
import { useActionSheet } from '../Actions/useActionSheet';
import { DiceButton, wasRolled } from './DiceButton';
import { Keypad } from './Keypad';
import { Panel } from './Panel';
import { TypeChips } from './TypeChips';
import { partsOf } from './usePad';

export const targetsTitle = (combatants) =>
  combatants.length === 1 ? combatants[0].name : counted(combatants.length, 'target');

const totalOf = (parts) => parts.reduce((sum, part) => sum + part.amount, 0);

/** They read the pad when pressed, so typing does not redraw them. */
function ApplyButtons({ controls, canApply, canGrant }) {
  const { act, dealDamage, heal, fight } = useFightActions();
  const { open } = useFeedback();
  const { remindOfFallen } = useActionSheet();
  const applying = (apply) => () => {
    const pad = controls.get();
    if (!pad) return;
    controls.close();
    const targets = pad.targets.filter(({ id }) => findIn(fight(), id));
    const parts = partsOf(pad);
    apply({ ...pad, targets, parts, ids: targets.map(({ id }) => id), amount: totalOf(parts) });
  };
  const grant = applying(({ ids, amount }) => act({ type: 'grantTempHp', ids, amount }));
  const mend = applying(async ({ ids, amount }) => {
    const dead = ids.map((id) => findIn(fight(), id)).filter(isDead);
    const question = {
      text: 'Healing does not raise the dead.',
      confirm: 'Revive and heal',
      cancel: 'Leave dead',
    };
    const revive =
      dead.length > 0 && (await open(Confirm, { title: `Revive ${namesOf(dead)}?`, ...question }));
    const healed = ids.filter(
      (id) => findIn(fight(), id) && (revive || !dead.some((each) => each.id === id)),
    );
    if (healed.length) heal(healed, amount, revive);
  });
  const hurt = applying(({ targets, parts, met, critical }) => {
    const before = fight();
    const results = dealDamage({ targets, parts, met, critical });
    remindOfFallen(
      before,
      Object.fromEntries(results.map(({ target, total }) => [target.id, { total, parts, critical }])),
    );
  });
  return (
    <>
      <Button title="Temp HP" grow once disabled={!canGrant} onPress={grant} />
      <Button title="+ Heal" label="Heal" tone="heal" grow once disabled={!canApply} onPress={mend} />
      <Button
        title="− Damage"
        label="Damage"
        tone="danger"
        grow={2.1}
        once
        disabled={!canApply}
        onPress={hurt}
      />
    </>
  );
}

/** Puts the damage behind a saving throw. The pad stays under the sheet, so a change of mind loses nothing. */
function SaveButton({ controls, disabled }) {
  const { saveAgainst } = useActionSheet();
  async function save() {
    const pad = controls.get();
    if (pad && (await saveAgainst(partsOf(pad), idsOf(pad.targets)))) controls.close();
  }
  return (
    <LinkButton
      title="Save DC"
      label="Roll a save"
      spoken={['Save DC', 'roll a save']}
      once
      disabled={disabled}
      onPress={save}
    />
  );
}

/** Damage, healing and temporary HP for one or several targets. */
export function DamagePad({ fight, pad, controls }) {
  const { met, critical } = pad;
  const parts = partsOf(pad);
  const amount = totalOf(parts);
  const chosen = pad.targets.map(({ id }) => findIn(fight, id));
  const aimed = chosen.length > 0;
  const offered = [
    ...new Set(chosen.flatMap((each) => conditionalDefences(each, parts)).map(({ when }) => when)),
  ];

  return (
    <Panel
      title={aimed ? targetsTitle(chosen) : 'Who is hit?'}
      hint={wasRolled(pad) ? pad.rolled.working : 'Tap rows to target'}
      value={amount}
      action={
        <>
          <SaveButton controls={controls} disabled={!aimed || amount === 0} />
          <DiceButton controls={controls} />
        </>
      }
      close={controls.close}
    >
      <TypeChips chosen={pad.type} controls={controls} />
      {offered.map((when) => (
        <Toggle
          key={when}
          label={capitalised(when)}
          value={met.includes(when)}
          onChange={(on) =>
            controls.update({ met: on ? [...met, when] : met.filter((each) => each !== when) })
          }
        />
      ))}
      {chosen.some(isDown) ? (
        <Toggle
          label="Critical hit"
          value={Boolean(critical)}
          onChange={(on) => controls.update({ critical: on })}
        />
      ) : null}
      <Keypad controls={controls} length={4}>
        <ApplyButtons
          controls={controls}
          canApply={aimed && amount > 0}
          canGrant={aimed && pad.digits !== ''}
        />
      </Keypad>
    </Panel>
  );
}
