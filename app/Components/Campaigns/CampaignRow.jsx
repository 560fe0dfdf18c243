import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { showDate } from '../../rules/dates';
import { capitalised, grouped } from '../../rules/text';
import { prepareHub } from '../../services/campaigns/hub';
import { HUB_SECTIONS, RECORD_TYPES } from '../../services/kinds';
import { Badge, Frame, IconButton, Inline, InlineIcon, Tap, Txt } from '../Kit';
import { SwipeToDelete } from './SwipeToDelete';
import { useCampaignActions } from './useCampaignActions';

const SWIPE_ECHO_MS = 100;

const captionOf = (type, counts) => (counts[type] === 1 ? capitalised(type) : RECORD_TYPES[type].title);

const Counts = ({ counts }) => (
  <View style={styles.counts}>
    {HUB_SECTIONS.map(({ type, icon }) => (
      <Txt key={type} kind="tiny" color="muted" style={styles.count}>
        <Txt kind="name" color={counts[type] ? 'text' : 'muted'}>
          <InlineIcon name={icon} color={counts[type] ? 'gold' : 'muted'} />
          {` ${grouped(counts[type])}\n`}
        </Txt>
        {captionOf(type, counts)}
      </Txt>
    ))}
  </View>
);

/** A campaign in the list. */
export const CampaignRow = memo(function CampaignRow({ summary }) {
  const { id, name, edition, counts, changedAt, fighting } = summary;
  const app = useApp();
  const navigation = useNavigation();
  const { showMenu, confirmDelete } = useCampaignActions();
  // A swipe with a mouse ends in a press, which must not open the campaign.
  const deafUntil = useRef(0);
  const onSwiping = (swiping) => {
    deafUntil.current = swiping ? Infinity : performance.now() + SWIPE_ECHO_MS;
  };
  const openHub = () => performance.now() > deafUntil.current && navigation.navigate('CampaignHub', { id });
  const onDelete = () => void confirmDelete(id);
  // The notes load while the finger is still down. If that fails, the hub tries again and says so.
  const loadEarly = () => prepareHub(app, id).catch(() => {});
  const updated = `Updated ${showDate(new Date(changedAt).toISOString())}`;
  const tallies = HUB_SECTIONS.map(({ type }) => `${grouped(counts[type])} ${captionOf(type, counts)}`);

  return (
    <SwipeToDelete onSwiping={onSwiping} onDelete={onDelete}>
      <Frame>
        <Tap
          label={name}
          spoken={[name, edition, updated, fighting && 'In a fight', ...tallies]}
          once
          onPressIn={loadEarly}
          onPress={openHub}
          style={styles.body}
        >
          <Txt kind="heading" lines={4} style={styles.name}>
            {name}
          </Txt>
          <Inline wrap>
            <Badge text={edition} />
            <Txt kind="small" color="muted">
              {updated}
            </Txt>
            {fighting ? <Badge text="In a fight" color="danger" /> : null}
          </Inline>
          <Counts counts={counts} />
        </Tap>
        <IconButton
          icon="dots-vertical"
          color="muted"
          label={`More for ${name}`}
          onPress={() => showMenu(id)}
          style={styles.menu}
        />
      </Frame>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  body: { padding: 12, paddingBottom: 8, gap: 6 },
  name: { marginRight: 32 },
  menu: { position: 'absolute', top: 2, right: 0 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 4 },
  count: { flexGrow: 1 },
});
