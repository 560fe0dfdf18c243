import { useFightState } from '../../../hooks/useFight';
import { useFightActions } from '../../../hooks/useFightActions';
import { firstUndone, lastDone } from '../../../rules/combat/history';
import { Button, Empty, Inline, List, Notice, Sheet, Txt } from '../../Kit';

/** Newest first, under a heading for each round. */
function linesOf(steps) {
  const newestFirst = [...steps].reverse();
  return newestFirst.flatMap((step, at) => {
    const heading = { id: `round ${step.id}`, heading: step.round ? `Round ${step.round}` : 'Setup' };
    return step.round === newestFirst[at - 1]?.round ? [step] : [heading, step];
  });
}

const drawLine = ({ item }) =>
  item.heading ? (
    <Txt kind="heading" color="gold" role="heading">
      {item.heading}
    </Txt>
  ) : (
    <Txt kind="small" color={item.undone ? 'muted' : 'text'}>
      {item.undone ? `Undone: ${item.label}` : item.label}
    </Txt>
  );

export function LogSheet({ close }) {
  const { openFight, failure } = useFightState();
  const { undo, redo } = useFightActions();
  const steps = openFight?.steps ?? [];
  const footer = (
    <Inline>
      <Button large grow icon="undo-variant" title="Undo" disabled={!lastDone(steps)} onPress={undo} />
      <Button large grow icon="redo-variant" title="Redo" disabled={!firstUndone(steps)} onPress={redo} />
    </Inline>
  );
  return (
    <Sheet
      tall
      scroll={false}
      title="Log"
      close={close}
      pinned={<Notice danger text={failure} />}
      footer={footer}
    >
      <List
        data={linesOf(steps)}
        renderItem={drawLine}
        getItemType={(line) => Boolean(line.heading)}
        ListEmptyComponent={
          <Empty title="Nothing has happened yet" text="Each action in the fight is listed here." />
        }
      />
    </Sheet>
  );
}
