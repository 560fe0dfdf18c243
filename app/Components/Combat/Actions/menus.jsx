// Sheets that choose what to use. Each resolves to `{ action, cast }`.
import { useFight, useFightActions, useFightState } from '../../../hooks/useFight';
import { useCreatures } from '../../../hooks/useProposal';
import { useFeedback } from '../../../hooks/useFeedback';
import { legendaryOf, usesLeft } from '../../../rules/combat/counters';
import { findIn } from '../../../rules/combat/fight';
import { castsOf, readCast } from '../../../rules/resolve/casting';
import { actionSummary } from '../../../rules/resolve/summaries';
import { counterNamed, sortActions } from '../../../rules/resolve/uses';
import { counted, dotted } from '../../../rules/text';
import { addLairAction } from '../../../store/fightActions';
import { Badge, LinkButton, Notice, Row, SectionHeader, Sheet, Toggle, Txt, Well } from '../../Kit';
import { counterPips } from '../Rows/Trackers';

const SECTION_NAMES = {
  bonusActions: 'Bonus action',
  reactions: 'Reaction',
  traits: 'Trait',
  mythic: 'Mythic',
};

const useCombatant = (id) => useFight((fight) => findIn(fight, id));

function ActionRows({ combatant, actions, badgeOf, close }) {
  if (actions.length === 0) return null;
  return (
    <Well>
      {actions.map((action) => {
        const counter = counterNamed(combatant, action.counter);
        const badge = dotted(badgeOf?.(action), counter && counterPips(counter));
        return (
          <Row
            key={action.name}
            title={action.title}
            detail={dotted(SECTION_NAMES[action.section], actionSummary(action) || action.text)}
            badge={badge ? <Badge text={badge} /> : null}
            once
            onPress={() => close({ action })}
          />
        );
      })}
    </Well>
  );
}

/** What the row has no button for: reactions, traits and the rest of a long list. */
export function MoreMenu({ id, actions, close }) {
  const combatant = useCombatant(id);
  return (
    <Sheet title="More actions" subtitle={combatant?.name} close={close}>
      {combatant ? <ActionRows combatant={combatant} actions={actions} close={close} /> : null}
    </Sheet>
  );
}

/** Legendary actions with their costs, and the lair. */
export function LegendaryMenu({ id, close }) {
  const combatant = useCombatant(id);
  const creatureOf = useCreatures();
  const hasLairRow = useFight(({ combatants }) => combatants.some(({ losesTies }) => losesTies));
  const { act } = useFightActions();
  const failure = useFightState((state) => state.failure);
  const { run } = useFeedback();
  if (!combatant) return <Sheet title="Legendary actions" close={close} />;
  const { legendary, lair } = sortActions(creatureOf(combatant));
  const counter = legendaryOf(combatant);
  const isTaken = ({ name }) => counter?.used > 0 && counter.taken?.includes(name);
  const hasMoreInLair = combatant.counters.some(({ lairMax }) => lairMax);
  const spendOne = () => {
    close();
    act({ type: 'spendCounter', id, name: counter.name });
  };
  return (
    <Sheet
      title="Legendary actions"
      subtitle={dotted(combatant.name, counter && `${usesLeft(counter)} of ${counter.max} left`)}
      actions={
        counter ? (
          <LinkButton title="Spend one" once disabled={usesLeft(counter) === 0} onPress={spendOne} />
        ) : null
      }
      close={close}
    >
      <Notice danger text={failure} />
      {hasMoreInLair || lair.length > 0 ? (
        <Toggle
          label="In lair"
          value={combatant.inLair}
          onChange={(inLair) => act({ type: 'setInLair', id, inLair })}
        />
      ) : null}
      {combatant.inLair ? <ActionRows combatant={combatant} actions={lair} close={close} /> : null}
      {hasLairRow ? null : (
        <LinkButton
          title="Add a lair action at initiative 20"
          label="Add a lair action"
          once
          onPress={() => run(addLairAction)}
        />
      )}
      <ActionRows
        combatant={combatant}
        actions={legendary}
        badgeOf={(action) => (isTaken(action) ? 'Used this round' : `Costs ${action.cost}`)}
        close={close}
      />
    </Sheet>
  );
}

/** The spells of a group have one limit: "At will", "2 a day" or a level's slots. */
function groupOf({ usesSlot, level, perDay }, combatant) {
  const slot = usesSlot && combatant.counters.find((counter) => counter.level === level);
  if (usesSlot) return { title: `Level ${level}`, count: slot ? counterPips(slot) : '' };
  return { title: perDay ? `${perDay} a day` : 'At will' };
}

function spellDetail(cast, combatant) {
  const { action } = readCast(cast, combatant);
  const isRaised = action.castLevel > cast.spell?.level;
  return dotted(
    isRaised && `Level ${action.castLevel}`,
    actionSummary(action),
    action.concentration && 'concentration',
    cast.note,
  );
}

/** The spells of some `entries` of a stat block, with the slots and uses that are left. */
export function SpellMenu({ id, entries, close }) {
  const combatant = useCombatant(id);
  const creatureOf = useCreatures();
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
      {[...groups.values()].flatMap(({ title, count: left, rows }) => [
        <SectionHeader key={`${title} header`} title={title} count={left} />,
        <Well key={title}>
          {rows.map(({ action, cast }, at) => {
            const counter = counterNamed(combatant, cast.counter ?? action.counter);
            return (
              <Row
                key={at}
                title={cast.name}
                detail={spellDetail(cast, combatant)}
                badge={counter ? <Badge text={counterPips(counter)} /> : null}
                once
                onPress={() => close({ action, cast })}
              />
            );
          })}
        </Well>,
      ])}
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
