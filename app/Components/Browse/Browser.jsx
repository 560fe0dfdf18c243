import { StyleSheet, View } from 'react-native';
import { foldedLines } from '../../rules/browse/variants';
import { counted, dotted } from '../../rules/text';
import { GUTTER } from '../../theme/metrics';
import { Chips, Empty, LiveText, SearchField } from '../Kit';
import { FilterChips } from './FilterChips';
import { Results } from './Results';

function NoResults({ browse, noun }) {
  const query = browse.query.trim();
  const action = browse.filtered
    ? { title: 'Clear filters', onPress: browse.clearFilters }
    : { title: `Show all ${noun}s`, onPress: () => browse.setQuery('') };
  return (
    <Empty
      icon="magnify-close"
      title={`No ${noun}s found`}
      text={
        browse.filtered ? 'Nothing matches with these filters.' : `No name has “${query.slice(0, 80)}” in it.`
      }
      action={action}
    />
  );
}

/** The search field, filter chips and list of a `useBrowse`. It fills its parent. */
export function Browser({ browse, noun, describe, idleHeader, autoFocus }) {
  const { type, all, found, corrected, facets, query, sort, chosen } = browse;

  return (
    <View style={styles.fill}>
      <View style={styles.controls}>
        <SearchField
          label={`Search ${noun}s`}
          value={query}
          onChangeText={browse.setQuery}
          autoFocus={autoFocus}
        />
        <Chips>
          <FilterChips
            entries={all}
            facets={facets}
            sort={sort}
            onSort={browse.setSort}
            chosen={chosen}
            onChoose={browse.setChosen}
          />
          <LiveText quietAtFirst kind="tiny" color="muted" style={styles.count}>
            {browse.loading
              ? 'Loading…'
              : dotted(counted(found.length, noun), corrected && 'nearest spelling')}
          </LiveText>
        </Chips>
      </View>
      <Results
        lines={foldedLines(type, found)}
        topKey={JSON.stringify([query, sort, chosen])}
        describe={describe}
        header={query.trim() ? null : idleHeader}
        empty={found.length || browse.loading ? null : <NoResults browse={browse} noun={noun} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { paddingHorizontal: GUTTER },
  // A fixed basis, so that a new count never moves to another line and shifts the list.
  count: { flexGrow: 1, flexBasis: 100, textAlign: 'right' },
});
