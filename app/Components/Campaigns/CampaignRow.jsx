import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeCounts } from '../../rules/campaigns';
import { showDate } from '../../rules/dates';
import { Badge, Row } from '../Kit';
import { useCampaignActions } from './useCampaignActions';

/** A campaign in the list. `Swipe` is `useLateSwipe`'s. */
export const CampaignRow = memo(function CampaignRow({ summary, Swipe }) {
  const { id, name, edition, counts, changedAt, fighting } = summary;
  const navigation = useNavigation();
  const { showMenu, confirmDelete } = useCampaignActions();
  const swiped = useRef(false);
  const onStart = useCallback(() => {
    swiped.current = true;
  }, []);
  const onDelete = useCallback(() => void confirmDelete(id), [confirmDelete, id]);

  const updated = `Updated ${showDate(new Date(changedAt).toISOString())}`;
  const row = (
    <Row
      title={name}
      detail={`${describeCounts(counts) || 'Nothing in it yet'}\n${updated}`}
      detailLines={4}
      badge={
        <View style={styles.badges}>
          <Badge text={edition} />
          {fighting ? <Badge text="In a fight" color="danger" /> : null}
        </View>
      }
      once
      onPressIn={() => (swiped.current = false)}
      onPress={() => swiped.current || navigation.navigate('CampaignHub', { id })}
      onMenu={() => showMenu(id)}
    />
  );
  if (!Swipe) return row;
  return (
    <Swipe onStart={onStart} onDelete={onDelete}>
      {row}
    </Swipe>
  );
});

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: 4, marginRight: -8 } });
