import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useScreenBack } from '../../../hooks/useBack';
import { useFeedback } from '../../../hooks/useFeedback';
import { useEndedBefore, useFightCampaign, useFightState } from '../../../hooks/useFight';
import { useFightActions } from '../../../hooks/useFightActions';
import { useTextWidth } from '../../../hooks/useTextWidth';
import { foesOf, isCharacter } from '../../../rules/combat/fight';
import { rateEncounter } from '../../../rules/group/difficulty';
import { creatureXps } from '../../../rules/group';
import { sum } from '../../../rules/lists';
import { capitalised, dotted, grouped } from '../../../rules/text';
import { Button, Empty, Inline, Menu, Notice, Screen, Scroll } from '../../Kit';
import { SearchButton } from '../../Records/SearchButton';
import { InitiativePad } from './InitiativePad';
import { LogSheet } from '../Sheets/LogSheet';
import { OrderList } from './OrderList';
import { SetupNotices } from './SetupNotices';
import { SetupOptionsSheet } from './SetupOptionsSheet';
import { UndoButton } from '../UndoButton';
import { useAdding } from '../useAdding';
import { usePad, usePadControls } from '../Pads/usePad';
import { useRolling } from '../useRolling';

function describeDifficulty(fight) {
  const { edition } = fight.encounter;
  const xps = foesOf(fight)
    .filter((foe) => foe.sourceType !== 'manual' || foe.xp > 0)
    .map((foe) => foe.xp)
    .concat(creatureXps(fight.encounter.waves));
  const levels = fight.combatants
    .filter((each) => isCharacter(each) && !each.defeated && each.sourceId)
    .map((character) => character.level);
  if (!xps.length) return `${edition} rules`;
  const rated = rateEncounter({ xps, levels, edition });
  const needed = levels.length ? 'give the party levels for a difficulty' : 'add a party for a difficulty';
  const xp = `${grouped(sum(xps))} XP`;
  return rated ? dotted(capitalised(rated.rating), xp, `${edition} rules`) : dotted(xp, needed);
}

const SOURCES = [
  ['party', 'Party', 'Add party'],
  ['group', 'Group', 'Add group'],
  ['monster', 'Monster', 'Add monster'],
  ['boss', 'Boss', 'Add boss'],
  ['manual', 'Manual', 'Add manual entry'],
];

/** Initiative setup. With `onDone`, the same screen reorders a fight that is under way. */
export function SetupView({ onDone }) {
  const { openFight, failure } = useFightState();
  const navigation = useNavigation();
  const { open } = useFeedback();
  const { act } = useFightActions();
  const { rollAll } = useRolling();
  const adding = useAdding();
  const fight = openFight?.fight;
  const controls = usePadControls();
  const pad = usePad(controls, fight);
  const campaign = useFightCampaign(fight?.encounter.id);
  const ended = useEndedBefore(fight?.encounter.id);
  const width = useTextWidth();
  const roomy = width >= 380;
  const empty = !fight?.combatants.length;
  useScreenBack(onDone);

  const showMenu = () =>
    open(Menu, {
      title: 'Initiative setup',
      options: [
        { title: 'Setup options', icon: 'tune', onPress: () => open(SetupOptionsSheet) },
        { title: 'Add a lair action', icon: 'castle', onPress: adding.lair },
        { title: 'Log, undo and redo', icon: 'history', onPress: () => open(LogSheet) },
        {
          title: 'Other fights',
          icon: 'format-list-bulleted',
          onPress: () => navigation.navigate('FightList'),
        },
      ],
    });

  const begin = () => act({ type: 'beginCombat' });

  const footer = (
    <>
      <Inline style={styles.sources}>
        {SOURCES.map(([key, title, label]) => (
          <Button
            key={key}
            tight
            title={roomy ? `+ ${title}` : title}
            label={label}
            style={styles.source}
            once
            onPress={adding[key]}
          />
        ))}
      </Inline>
      <Inline>
        <Button large once icon="dots-vertical" label="More" onPress={showMenu} />
        <UndoButton />
        <Button large tight={!roomy} title="Roll all" disabled={empty} once onPress={rollAll} />
        <Button
          large
          grow
          once
          tone="primary"
          title={onDone ? 'Done' : roomy ? 'Begin combat' : 'Begin'}
          label={onDone ? 'Done' : 'Begin combat'}
          disabled={empty && !onDone}
          onPress={onDone ?? begin}
        />
      </Inline>
    </>
  );

  return (
    <Screen
      title={onDone ? 'Turn order' : 'Initiative setup'}
      subtitle={fight && describeDifficulty(fight)}
      actions={<SearchButton inFight campaignId={campaign?.id} edition={fight?.encounter.edition} />}
      pinned={
        <>
          <Notice danger text={failure} />
          {fight && !onDone && !pad ? <SetupNotices fight={fight} ended={ended} /> : null}
        </>
      }
      scroll={false}
      footer={pad ? null : footer}
      panel={pad && <InitiativePad fight={fight} pad={pad} controls={controls} />}
    >
      {empty ? (
        <Scroll>
          <Empty
            icon="sword-cross"
            title="Who is fighting?"
            text="Add a party and some monsters below, or tap Run on a campaign’s group or boss."
          />
        </Scroll>
      ) : (
        // A new fight starts at the top of a new list.
        <OrderList key={fight.encounter.id} fight={fight} markedId={pad?.openerId} controls={controls} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sources: { gap: 4, flexWrap: 'wrap' }, source: { flexGrow: 1 } });
