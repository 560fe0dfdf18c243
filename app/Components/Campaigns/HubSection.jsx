import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { grouped } from '../../rules/text';
import { RECORD_TYPES } from '../../services/kinds';
import { LinkButton, SectionHeader, Txt, Well } from '../Kit';
import { DraftRow } from '../Records/DraftRow';
import { EntryRow } from './EntryRow';

const ROWS_SHOWN = 3;

/** The link to the rest takes the room of a row, so it never stands in for just one. */
export const firstFew = (rows) => (rows.length > ROWS_SHOWN + 1 ? rows.slice(0, ROWS_SHOWN) : rows);

/**
 * One of a hub's five sections. Its rows are the children, or else the entries that are `shown`, and `left` counts
 * those that are a screen away. `hint` is for a section with no rows, and `link` goes beside the way to the rest.
 */
export function HubSection({ type, campaignId, actions, shown, left, hint, count, link, children }) {
  const navigation = useNavigation();
  const { title, plural, hint: usualHint } = RECORD_TYPES[type];
  return (
    <View>
      <SectionHeader title={title} count={count}>
        <LinkButton
          title="Link existing"
          label={`Link existing ${plural}`}
          onPress={() => actions.linkExisting(type)}
        />
        <LinkButton title="New" label={`New ${type}`} once onPress={() => actions.create(type)} />
      </SectionHeader>
      <Well>
        <DraftRow type={type} campaignId={campaignId} onPress={() => actions.create(type)} />
        {children ?? shown.map((entry) => <EntryRow key={entry.id} entry={entry} actions={actions} />)}
      </Well>
      {shown.length === 0 ? (
        <Txt kind="small" color="muted">
          {hint ?? usualHint}
        </Txt>
      ) : null}
      {left > 0 || link ? (
        <View style={styles.links}>
          {link}
          {left > 0 ? (
            <LinkButton
              title={`${grouped(left)} more`}
              label={`${grouped(left)} more ${plural}`}
              once
              onPress={() => navigation.navigate('CampaignEntries', { id: campaignId, type })}
            />
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

/** A section that shows its first few `entries`. */
export function PlainSection({ entries, ...section }) {
  const shown = firstFew(entries);
  return <HubSection {...section} shown={shown} left={entries.length - shown.length} />;
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'flex-end', marginRight: -8, marginBottom: -14 },
});
