import { StyleSheet, View } from 'react-native';
import { useFight } from '../../../hooks/useFight';
import { useCreatures } from '../../../hooks/useProposal';
import { awaitsRecharge, counterNamed, usesLeft, withEveryCounter } from '../../../rules/combat/counters';
import { findIn, isCharacter } from '../../../rules/combat/fight';
import { activeRow, standingIn } from '../../../rules/combat/mobs';
import { idsOf } from '../../../rules/lists';
import { incapacityOf } from '../../../rules/resolve/circumstances';
import { turnReminders } from '../../../rules/resolve/reminders';
import { actionSummary } from '../../../rules/resolve/summaries';
import { actorsFor, sortActions, spellListSummary } from '../../../rules/resolve/uses';
import { Button, Chip, Chips } from '../../Kit';
import { CounterChip, counterPips, RechargeChip } from '../Rows/Trackers';
import { useActionSheet } from './useActionSheet';

const MOST_BUTTONS = 6;

export function LegendaryChip(props) {
  const { legendary } = useActionSheet();
  return <CounterChip {...props} onPress={() => legendary(props.combatant.id)} />;
}

function Reminders({ fight, members, creatureOf }) {
  const { propose } = useActionSheet();
  const reminders = turnReminders(fight, members, creatureOf);
  const spent = members.flatMap((combatant) =>
    combatant.counters
      .filter((counter) => awaitsRecharge(counter, fight.encounter.tick))
      .map((counter) => ({ combatant, counter })),
  );
  if (reminders.length + spent.length === 0) return null;
  return (
    <View style={styles.reminders}>
      <Chips large>
        {spent.map((each) => (
          <RechargeChip
            key={`${each.combatant.id} ${each.counter.name}`}
            {...each}
            shared={members.length > 1}
          />
        ))}
        {reminders.map(({ key, title, detail, use }) => (
          <Chip
            key={key}
            icon="bell-outline"
            iconColor="gold"
            text={title}
            detail={detail}
            once
            onPress={() => propose(use)}
          />
        ))}
      </Chips>
    </View>
  );
}

/**
 * What the row whose turn it is can do, with its reminders. With an `id` it is for that combatant's own sheet,
 * which `onApplied` then closes.
 */
export function TurnActions({ id, onApplied }) {
  const offTurn = Boolean(id);
  const fight = useFight();
  const creatureOf = useCreatures();
  const actionSheet = useActionSheet();
  if (!fight) return null;
  const members = offTurn ? [findIn(fight, id)].filter(Boolean) : standingIn(activeRow(fight));
  if (members.length === 0) return null;

  const able = members.filter((member) => !incapacityOf(member));
  const acting = able.length > 0 ? able : members;
  const actingIds = idsOf(acting);
  const [first] = acting;
  const { main, others, spellLists } = sortActions(creatureOf(first));
  const room = MOST_BUTTONS - Math.min(1, spellLists.length);
  const shown = main.length > room ? main.slice(0, room - 1) : main;
  const rest = [...main.slice(shown.length), ...others];
  const pressing = (begin) => ({ once: true, onPress: async () => (await begin()) && onApplied?.() });

  function actionButton(action) {
    const actors = actorsFor(acting, action);
    const counter = counterNamed(actors[0], action.counter);
    const isSpent = counter && usesLeft(counter) === 0;
    const detail = actionSummary(action);
    const mark = counter ? counterPips(counter) : actors.length > 1 && `×${actors.length}`;
    return (
      <Button
        key={action.name}
        title={action.title}
        label={`Use ${action.name}`}
        spoken={[
          `Use ${action.title}`,
          !counter && mark,
          detail,
          counter && `${usesLeft(counter)} of ${counter.max} left`,
        ]}
        mark={mark}
        detail={detail}
        style={[styles.button, isSpent && styles.dim]}
        {...pressing(() => actionSheet.start(actingIds, { action }))}
      />
    );
  }

  return (
    <>
      {offTurn ? null : <Reminders fight={fight} members={members} creatureOf={creatureOf} />}
      <View style={[styles.buttons, able.length === 0 && styles.dim]}>
        {shown.map(actionButton)}
        {spellLists.length > 0 ? (
          <Button
            title="Spells"
            detail={spellListSummary(spellLists, withEveryCounter(first, creatureOf(first)))}
            style={styles.button}
            {...pressing(() => actionSheet.spells(actingIds, spellLists))}
          />
        ) : null}
        {rest.length > (offTurn ? 0 : others.length) ? (
          <Button
            title="More"
            label="More actions"
            spoken={['More', ...rest.map(({ title }) => title)]}
            detail={rest.map(({ title }) => title).join(', ')}
            style={styles.button}
            {...pressing(() => actionSheet.more(actingIds, rest))}
          />
        ) : null}
        {isCharacter(first) && able.length > 0 ? (
          <Chip
            icon="auto-fix"
            text="Cast"
            label={`Cast with ${first.name}`}
            {...pressing(() => actionSheet.cast(first.id))}
          />
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  button: { flexGrow: 1, flexBasis: '45%', minWidth: 0, marginBottom: 6 },
  reminders: { paddingBottom: 6 },
  dim: { opacity: 0.55 },
});
