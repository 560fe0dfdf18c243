// Sheets that choose what to use. Each resolves to `{ action }`.
import { useCombatant, useFight, useFightState } from '../../../hooks/useFight';
import { useFightActions } from '../../../hooks/useFightActions';
import { useCreatures } from '../../../hooks/useProposal';
import { useFeedback } from '../../../hooks/useFeedback';
import { counterNamed, legendaryOf, usesLeft } from '../../../rules/combat/counters';
import { actionSummary } from '../../../rules/resolve/summaries';
import { sortActions } from '../../../rules/resolve/uses';
import { dotted } from '../../../rules/text';
import { addLairAction } from '../../../store/fightActions';
import { Badge, LinkButton, Notice, Row, Sheet, Toggle, Well } from '../../Kit';
import { counterPips } from '../Rows/Trackers';

const SECTION_NAMES = {
  bonusActions: 'Bonus action',
  reactions: 'Reaction',
  traits: 'Trait',
  mythic: 'Mythic',
};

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
      <ActionRows
        combatant={combatant}
        actions={legendary}
        badgeOf={(action) => (isTaken(action) ? 'Used this round' : `Costs ${action.cost}`)}
        close={close}
      />
      {hasLairRow ? null : <LinkButton title="Add a lair action" once onPress={() => run(addLairAction)} />}
    </Sheet>
  );
}
