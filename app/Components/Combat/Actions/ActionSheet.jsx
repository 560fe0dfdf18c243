import { useState } from 'react';
import { useApp } from '../../../hooks/useApp';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFightActions';
import { useProposal } from '../../../hooks/useProposal';
import { findIn, isCharacter } from '../../../rules/combat/fight';
import { polymorphedBy } from '../../../rules/combat/forms';
import { rowName } from '../../../rules/combat/mobs';
import { incapacityOf } from '../../../rules/resolve/circumstances';
import { hpSummary, planSummary } from '../../../rules/resolve/summaries';
import { dotted } from '../../../rules/text';
import { rememberCasting } from '../../../services/fights/casting';
import { Button, Inline, LinkButton, LiveText, Notice, Sheet, Txt } from '../../Kit';
import { SpellSheet } from '../../Spells/SpellSheet';
import { SpellText } from '../../Spells/SpellText';
import { useFormChange } from '../useFormChange';
import { ActionLines } from './ActionLines';
import { ActionChoices, ActionSwitches, KeypadSaveOptions } from './ActionOptions';
import { AmountChip } from './numberSheets';
import { TargetChips } from './TargetChips';

function TextSheet({ title, text, close }) {
  return (
    <Sheet title={title} close={close}>
      <Txt>{text}</Txt>
    </Sheet>
  );
}

function applyTitle({ lines, plan, command, isAimed }) {
  if (!isAimed) return command.commands.length > 0 ? 'Use on nobody' : 'Choose a target';
  if (command.commands.length === 0) return 'Done';
  const damage = lines.reduce((sum, line) => sum + (line.damage ?? 0), 0);
  const reached = new Set(lines.map(({ target }) => target?.id)).size;
  if (reached > 1 && plan.swings.some(({ aim }) => aim === 'all')) return `Apply to ${reached}`;
  return damage > 0 ? `Apply ${damage}` : 'Apply';
}

function Footer({ use, proposal, onApply }) {
  const { fight, result, decideOn, rollAgain } = proposal;
  const { plan, lines, isAimed } = result;
  const isOneRoll = plan.swings.length === 1 && plan.swings[0].aim !== 'one';
  const shared = isOneRoll ? (lines[0]?.amounts ?? []).filter(({ isShare }) => !isShare) : [];
  const isRolled = lines.some(
    ({ attack, check, save, survival, amounts }) =>
      attack || check || save?.natural || survival?.roll || amounts.some(({ rolls }) => rolls.length),
  );
  const hp = plan.swings.some(({ aim }) => aim === 'one') && hpSummary(fight, result.after);
  const title = applyTitle(result);
  const amountChips = shared.map((amount) => (
    <AmountChip key={amount.key} amount={amount} large decideOn={decideOn} />
  ));
  return (
    <>
      {hp ? <LiveText kind="small">{hp}</LiveText> : null}
      {plan.swings.some(({ aim, action }) => aim !== 'self' && action.steps[0].kind !== 'rise') ? (
        <TargetChips proposal={proposal} actorId={use.actorIds[0]} />
      ) : null}
      {shared.length > 1 ? <Inline wrap>{amountChips}</Inline> : null}
      <Inline>
        {isRolled ? (
          <Button
            large
            icon="dice-d20"
            title={shared.length ? '' : 'Again'}
            label="Roll again"
            onPress={rollAgain}
          />
        ) : null}
        {shared.length === 1 ? amountChips : null}
        <Button
          large
          grow
          once
          tone={isAimed ? 'primary' : 'plain'}
          title={title}
          label="Apply"
          spoken={[title]}
          disabled={!isAimed && result.command.commands.length === 0}
          onPress={onApply}
        />
      </Inline>
    </>
  );
}

/** An attack, a breath, a spell or a roll, worked out as it opens. Resolves to true once it is applied. */
export function ActionSheet({ use: first, close }) {
  const app = useApp();
  const { open } = useFeedback();
  const { resolve } = useFightActions();
  const forms = useFormChange();
  const [use, setUse] = useState(first);
  const proposal = useProposal(use);
  const { fight, result } = proposal;
  if (!result)
    return <TextSheet title={use.action.name} text="Its owner has left the fight." close={close} />;

  const { plan, lacks } = result;
  const actors = use.actorIds.map((id) => findIn(fight, id));
  const spell = use.cast?.spell;
  const { text } = use.action;
  const isTextOnly = plan.swings.length === 0;
  const read = () =>
    spell
      ? open(SpellSheet, { id: spell.id, edition: spell.edition })
      : open(TextSheet, { title: plan.action.name, text });
  const incapacity =
    text && !use.then && !actors[0].defeated && actors.every(incapacityOf) && incapacityOf(actors[0]);

  function apply() {
    close(result.command.commands.length > 0);
    resolve(result);
    const [changing] = polymorphedBy(result);
    if (changing) forms.choose(changing, actors[0].id);
    const dc = use.keypad?.dc ?? use.cast?.caster?.dc;
    if (isCharacter(actors[0]) && (use.cast?.anyLevel || use.keypad?.asked))
      rememberCasting(app, actors[0], { spellId: spell?.id, dc });
  }

  return (
    <Sheet
      title={plan.action.name}
      subtitle={dotted(
        !use.keypad && rowName(actors),
        planSummary(plan) || (result.lines.length > 0 && 'tap a line to change it'),
      )}
      actions={(spell || text) && !isTextOnly ? <LinkButton title="Read" once onPress={read} /> : null}
      footer={<Footer use={use} proposal={proposal} onApply={apply} />}
      close={close}
    >
      <Notice text={lacks.length > 0 && `Not enough left: ${lacks.join(', ')}.`} />
      <Notice text={incapacity && `${rowName(actors)} is ${incapacity}.`} />
      {use.keypad ? <KeypadSaveOptions use={use} setUse={setUse} /> : null}
      <ActionChoices use={use} setUse={setUse} proposal={proposal} />
      <ActionLines proposal={proposal} />
      <ActionSwitches proposal={proposal} />
      {isTextOnly && spell ? <SpellText spell={spell} /> : null}
      {isTextOnly && !spell ? <Txt>{use.cast || !text ? plan.unread.join(' ') : text}</Txt> : null}
      {!isTextOnly && plan.unread.length > 0 ? (
        <Txt kind="small" color="muted" lines={spell ? 2 : undefined}>
          {plan.unread.join(' ')}
        </Txt>
      ) : null}
    </Sheet>
  );
}
