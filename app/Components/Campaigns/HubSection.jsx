import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { grouped } from '../../rules/text';
import { namesIn } from '../../services/hub';
import { RECORD_TYPES } from '../../services/kinds';
import { Chip, Chips, LinkButton, SectionHeader, Stack, Txt } from '../Kit';
import { DraftRow } from '../Records/DraftRow';
import { EntryRow } from './EntryRow';
import { NAME_LISTS } from './nameLists';

const ROWS_SHOWN = 3;
const NAMES_SHOWN = 8;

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

/** The NPCs or the locations that a campaign's notes name. */
export function NameSection({ field, campaignId, contents }) {
  const navigation = useNavigation();
  const names = namesIn(contents, field);
  if (names.length === 0) return null;
  const { title, plural, icon } = NAME_LISTS[field];
  return (
    <View>
      <SectionHeader icon={icon} title={title} count={grouped(names.length)}>
        <LinkButton
          title="See all"
          label={`See all ${plural}`}
          once
          onPress={() => navigation.navigate('CampaignNames', { id: campaignId, field })}
        />
      </SectionHeader>
      <Chips>
        {firstFew(names, NAMES_SHOWN).map((name) => (
          <Chip
            key={name.id}
            text={name.name}
            once
            onPress={() => navigation.navigate('Mentions', { id: name.id, campaignId, field })}
          />
        ))}
      </Chips>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: 6 }, seeAll: { marginBottom: -8 } });
