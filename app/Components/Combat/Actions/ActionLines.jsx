import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../../hooks/useFeedback';
import { isCharacter } from '../../../rules/combat/fight';
import { lineSummary, tally, withMinus } from '../../../rules/resolve/summaries';
import { Chip, Chips, Icon, LiveView, Tap, Txt, Well, WellItem } from '../../Kit';
import { pips } from '../Rows/Trackers';
import { CritSheet } from './CritSheet';
import { LineEditor } from './LineEditor';

const FIRST_LINES = 4;
const OUTCOMES = { hit: ['Hit', 'heal'], miss: ['Miss', 'muted'], critical: ['Critical', 'gold'] };

function titleOf({ swing, actor, target }, { swings }) {
  const byMany = swings.some(({ actorId }) => actorId !== swing.actorId);
  const ofMany = swings.some(({ action }) => action.name !== swing.action.name);
  if (swing.aim === 'self') return actor.name;
  if (swing.aim === 'all' && target && swings.length === 1) return target.name;
  const what = byMany
    ? [actor.name, ofMany && swing.action.name].filter(Boolean).join(': ')
    : swing.action.name;
  return target ? `${what} on ${target.name}` : what;
}

function figureOf({ check, damage, gained, amounts, target }) {
  if (check) return withMinus(check.total);
  if (damage === undefined && (gained !== undefined || (!target && amounts[0]?.heals)))
    return `+${gained ?? amounts[0].amount}`;
  return damage === undefined ? '–' : String(damage);
}

function SaveChip({ line: { key, save, target }, decideOn }) {
  return (
    <Chip
      text={save.saved ? 'Saved' : 'Failed'}
      label={`${target.name} saved`}
      spoken={[`${target.name}: ${save.saved ? 'Saved' : 'Failed'}`]}
      role="checkbox"
      aria-checked={save.saved}
      color={save.saved ? 'heal' : 'text'}
      onPress={() => decideOn('saves', key, { saved: !save.saved, resist: false })}
    />
  );
}

function Line({ line, proposal, isOpen, onToggle }) {
  const { open } = useFeedback();
  const { decideOn } = proposal;
  const { key, swing, target, attack, check } = line;
  const save = target && line.save;
  const title = titleOf(line, proposal.result.plan);
  const summary = lineSummary(line);
  const table = attack?.table || save?.table || check?.table;
  const [outcome, color] = OUTCOMES[attack?.outcome] ?? [];
  const flip = () =>
    decideOn('swings', swing.key, { outcome: attack.outcome === 'miss' ? attack.onAHit : 'miss' });
  return (
    <WellItem testID="action-line">
      <View style={styles.row}>
        <Tap
          label={title}
          spoken={[title, summary, figureOf(line)]}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={[styles.words, styles.tall]}
        >
          <Txt kind="smallStrong">{title}</Txt>
          {summary ? (
            <Txt kind="small" color={line.survival?.survives ? 'gold' : 'muted'}>
              {summary}
            </Txt>
          ) : null}
        </Tap>
        {attack ? <Chip text={outcome} label={`${outcome}: ${title}`} color={color} onPress={flip} /> : null}
        {save && !attack ? <SaveChip line={line} decideOn={decideOn} /> : null}
        <Txt kind="heading" testID="line-figure" style={styles.figure}>
          {figureOf(line)}
        </Txt>
      </View>
      <Chips>
        {save && attack ? <SaveChip line={line} decideOn={decideOn} /> : null}
        {save?.resistances ? (
          <Chip
            text="Resist"
            mark={pips(save.resistances, save.resistances)}
            label={`Resist with ${target.name}`}
            color="link"
            selected={save.resisted}
            onPress={() => decideOn('saves', key, { resist: !save.resisted })}
          />
        ) : null}
        {table && (isOpen || attack?.natural === 20 || swing.aim !== 'all') ? (
          <Chip text="Crit table" color="link" once onPress={() => open(CritSheet, { table })} />
        ) : null}
      </Chips>
      {isOpen ? <LineEditor line={line} proposal={proposal} /> : null}
    </WellItem>
  );
}

/** A line for each attack or target. Most of a mob's are folded into a count, unless a player must answer them. */
export function ActionLines({ proposal }) {
  const [openKey, setOpenKey] = useState(null);
  const [isWhole, setIsWhole] = useState(false);
  const { lines, plan } = proposal.result;
  const isOfAMob = ({ actor, target, swing }) => (swing.aim === 'one' ? actor : target)?.mob;
  const needsAnswer = ({ save, target }) => save && target && isCharacter(target);
  const foldable = isWhole
    ? []
    : lines.filter((line) => isOfAMob(line) && !needsAnswer(line)).slice(FIRST_LINES);
  const folded = foldable.length > 2 ? foldable : [];
  const more = [`${folded.length} more`, tally(folded)].filter(Boolean).join(': ');
  // An attack stays open as its target changes.
  const keyOf = (line) => (line.swing.aim === 'one' ? line.swing.key : line.key);
  if (lines.length === 0) return null;
  const said =
    lines.length > FIRST_LINES
      ? [tally(lines)]
      : lines.map((line) => `${titleOf(line, plan)}: ${lineSummary(line)}, ${figureOf(line)}`);
  return (
    <LiveView key={proposal.throws} says={said.join('. ')}>
      <Well>
        {lines
          .filter((line) => !folded.includes(line))
          .map((line) => (
            <Line
              key={keyOf(line)}
              line={line}
              proposal={proposal}
              isOpen={keyOf(line) === openKey}
              onToggle={() => setOpenKey(keyOf(line) === openKey ? null : keyOf(line))}
            />
          ))}
        {folded.length > 0 ? (
          <WellItem>
            <Tap label={more} onPress={() => setIsWhole(true)} style={styles.row}>
              <Txt kind="small" color="muted" style={styles.words}>
                {more}
              </Txt>
              <Icon name="chevron-down" color="muted" />
            </Tap>
          </WellItem>
        ) : null}
      </Well>
    </LiveView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 44 },
  words: { flex: 1, justifyContent: 'center', paddingVertical: 4 },
  tall: { minHeight: 44 },
  figure: { minWidth: 30, textAlign: 'right' },
});
