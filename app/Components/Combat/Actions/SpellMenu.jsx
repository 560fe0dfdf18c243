import { useCombatant } from '../../../hooks/useFight';
import { useCreatures } from '../../../hooks/useProposal';
import { counterNamed, withEveryCounter } from '../../../rules/combat/counters';
import { castsOf, printedEntryOf, readCast } from '../../../rules/resolve/casting';
import { actionSummary } from '../../../rules/resolve/summaries';
import { counted, dotted } from '../../../rules/text';
import { Chip, Chips, Sheet, Stack, Txt } from '../../Kit';
import { counterPips } from '../Rows/Trackers';

/** The spells of a group have one limit: "At will", "2 a day" or a level's slots. */
function groupOf({ usesSlot, level, perDay }, combatant) {
  const slot = usesSlot && combatant.counters.find((counter) => counter.level === level);
  if (usesSlot) return { title: `Level ${level}`, count: slot ? counterPips(slot) : '' };
  return { title: perDay ? `${perDay} a day` : 'At will' };
}

function spellDetail(cast, combatant) {
  const { action } = readCast(cast, combatant);
  const isRaised = action.castLevel > cast.spell?.level;
  return dotted(isRaised && `Level ${action.castLevel}`, actionSummary(action), cast.note);
}

/** The spells of some `entries` of a stat block, with the slots and uses that are left. Resolves to `{ action, cast }`. */
export function SpellMenu({ id, entries, close }) {
  const stored = useCombatant(id);
  const creatureOf = useCreatures();
  const combatant = stored && withEveryCounter(stored, creatureOf(stored));
  const groups = new Map();
  for (const action of combatant ? entries : []) {
    for (const cast of castsOf(creatureOf(combatant), action)) {
      const group = groupOf(cast, combatant);
      groups.set(group.title, {
        ...group,
        rows: [...(groups.get(group.title)?.rows ?? []), { action, cast }],
      });
    }
  }
  const { dc } = entries[0].spellcasting;
  const count = [...groups.values()].flatMap(({ rows }) => rows).length;
  return (
    <Sheet
      title="Spells"
      subtitle={dotted(combatant?.name, dc && `DC ${dc}`, counted(count, 'spell'))}
      close={close}
    >
      {[...groups.values()].map(({ title, count: left, rows }) => (
        <Stack key={title}>
          <Txt kind="label" color="gold" role="heading">
            {[title, left].filter(Boolean).join('  ')}
          </Txt>
          <Chips large>
            {rows.map(({ action, cast }, at) => {
              const counter = counterNamed(combatant, cast.counter ?? action.counter);
              const printed = printedEntryOf(creatureOf(combatant), cast);
              return (
                <Chip
                  key={at}
                  large
                  grow
                  text={cast.name}
                  detail={printed ? actionSummary(printed) : spellDetail(cast, combatant)}
                  mark={counter && counterPips(counter)}
                  once
                  onPress={() => close(printed ? { action: printed } : { action, cast })}
                />
              );
            })}
          </Chips>
        </Stack>
      ))}
      {entries
        .flatMap(({ spellcasting }) => spellcasting.unread)
        .map((text, at) => (
          <Txt key={at} kind="small" color="muted">
            {text}
          </Txt>
        ))}
    </Sheet>
  );
}
