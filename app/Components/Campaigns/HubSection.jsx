import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { grouped } from '../../rules/text';
import { RECORD_TYPES } from '../../services/kinds';
import { LinkButton, SectionHeader, Stack, Txt } from '../Kit';
import { DraftRow } from '../Records/DraftRow';
import { EntryRow } from './EntryRow';

const ROWS_SHOWN = 3;

/** "See all" takes the room of a row, so it never stands in for just one. */
const firstFew = (rows, few) => (rows.length > few + 1 ? rows.slice(0, few) : rows);

export function HubSection({ type, campaignId, entries, actions }) {
  const navigation = useNavigation();
  const { title, icon, hint } = RECORD_TYPES[type];
  const plural = title.toLowerCase();
  const shown = firstFew(entries, ROWS_SHOWN);
  return (
    <View>
      <SectionHeader icon={icon} title={title} count={entries.length ? grouped(entries.length) : ''}>
        <LinkButton
          title="Link existing"
          label={`Link existing ${plural}`}
          onPress={() => actions.linkExisting(type)}
        />
        <LinkButton title="New" label={`New ${type}`} once onPress={() => actions.create(type)} />
      </SectionHeader>
      <Stack>
        <DraftRow type={type} campaignId={campaignId} onPress={() => actions.create(type)} />
        {shown.map((entry) => (
          <EntryRow key={entry.id} entry={entry} actions={actions} />
        ))}
      </Stack>
      {entries.length === 0 ? (
        <Txt kind="small" color="muted" style={styles.hint}>
          {hint}
        </Txt>
      ) : null}
      {shown.length < entries.length ? (
        <LinkButton
          title={`See all ${grouped(entries.length)}`}
          label={`See all ${plural}`}
          spoken={[`See all ${grouped(entries.length)} ${plural}`]}
          once
          style={styles.seeAll}
          onPress={() => navigation.navigate('CampaignEntries', { id: campaignId, type })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: 6 }, seeAll: { marginBottom: -8 } });
