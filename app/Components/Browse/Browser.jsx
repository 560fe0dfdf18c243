import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { foldedLines, unfold } from '../../rules/browse/variants';
import { counted, dotted } from '../../rules/text';
import { GUTTER } from '../../theme/metrics';
import { Chips, Empty, LiveText, ResultList, SearchField } from '../Kit';
import { FilterChips } from './FilterChips';
import { useLines } from './useLines';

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
  const { openIds, drawLine } = useLines();
  const lines = useMemo(() => foldedLines(type, found), [type, found]);

  return (
    <>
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
      <ResultList
        lines={unfold(lines, openIds)}
        drawLine={(line) => drawLine(line, describe)}
        topKey={JSON.stringify([query, sort, chosen])}
        ListHeaderComponent={query.trim() ? undefined : idleHeader}
        ListEmptyComponent={found.length || browse.loading ? null : <NoResults browse={browse} noun={noun} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER },
  // A fixed basis, so that a new count never moves to another line and shifts the list.
  count: { flexGrow: 1, flexBasis: 64, textAlign: 'right' },
});
