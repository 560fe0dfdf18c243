import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Empty, Frame, Inline, Screen, SectionHeader, Txt } from '../../Components/Kit';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions, useFightCampaign } from '../../hooks/useFight';
import { useLoaded } from '../../hooks/useLoaded';
import { useChildren, useRecordStore } from '../../hooks/useRecords';
import { lastDone } from '../../rules/combat/history';
import { fightName, summarise } from '../../rules/combat/summary';
import { dotted, grouped } from '../../rules/text';
import { isInTodaysNote, noteFight } from '../../services/fights/noting';
import { readFight } from '../../services/fights/storage';

const Figure = ({ value, caption }) => (
  <Frame tone="wood" padded accessible role="img" aria-label={`${caption}: ${value}`} style={styles.figure}>
    <Txt kind="title" color="gold" lines={1}>
      {grouped(value)}
    </Txt>
    <Txt kind="small">{caption}</Txt>
  </Frame>
);

function AddToNote({ campaignId, fight }) {
  const { runUndoable } = useFeedback();
  const notes = useChildren('notes', campaignId);
  const noted = useRecordStore((_, app) => isInTodaysNote(app, campaignId, fight));
  return (
    <Button
      large
      once
      tone="primary"
      icon={noted ? 'check-bold' : 'notebook'}
      title={noted ? 'In today’s note' : 'Add to today’s note'}
      disabled={noted || !notes}
      onPress={() => runUndoable('Added to today’s note', noteFight, campaignId, fight)}
    />
  );
}

export function FightSummaryScreen({ navigation, route: { params } }) {
  const app = useApp();
  const { reopen } = useFightActions();
  const campaign = useFightCampaign(params.id);
  const { value, error } = useLoaded(
    useCallback((id) => readFight(app, id), [app]),
    params.id,
  );
  if (!value)
    return <Screen title="Summary">{error ? <Empty title="This fight has been deleted" /> : null}</Screen>;

  const { fight, steps } = value.openFight;
  const { rounds, defeated, fallen, xp, xpEach } = summarise(fight);

  const footer = (
    <>
      {lastDone(steps)?.type === 'endCombat' ? (
        <Button
          icon="undo-variant"
          title="Reopen the fight"
          once
          onPress={async () => (await reopen(params.id)) && navigation.popToTop()}
        />
      ) : null}
      {campaign ? <AddToNote campaignId={campaign.id} fight={fight} /> : null}
    </>
  );

  return (
    <Screen title="Summary" subtitle={dotted(fightName(fight.encounter), campaign?.name)} footer={footer}>
      <Inline>
        <Figure value={rounds} caption={rounds === 1 ? 'Round' : 'Rounds'} />
        <Figure value={xp} caption="XP" />
        {xpEach === null ? null : <Figure value={xpEach} caption="XP each" />}
      </Inline>
      <SectionHeader icon="skull-outline" title="Defeated" count={defeated.length} />
      <Txt>{defeated.join(', ') || 'No enemy was defeated.'}</Txt>
      {fallen.length ? (
        <>
          <SectionHeader icon="grave-stone" title="Fallen" count={fallen.length} />
          <Txt>{fallen.join(', ')}</Txt>
        </>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 4 } });
