import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../rules/text';
import { GUTTER } from '../../theme/metrics';
import { Empty, List, SearchField, Txt } from '../Kit';
import { FilterBar } from './FilterBar';

/** Rows are keyed by place, so new results redraw the rows on screen and mount none. */
const byPlace = (_, at) => String(at);

/** How far past its edges a list draws once it is scrolled. Until then, a keystroke pays only for what shows. */
const DRAW_AHEAD = 250;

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
export function Browser({ browse, noun, renderItem, idleHeader, autoFocus }) {
  const { all, found, facets, query, sort, chosen } = browse;
  const list = useRef(null);
  const scrolled = useRef(false);
  const [scrolledThrough, setScrolledThrough] = useState(null);

  function onScroll({ nativeEvent }) {
    scrolled.current = nativeEvent.contentOffset.y > 0;
    if (scrolled.current) setScrolledThrough(found);
  }

  useLayoutEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, sort, chosen]);

  return (
    <View style={styles.fill}>
      <View style={styles.controls}>
        <SearchField
          label={`Search ${noun}s`}
          value={query}
          onChangeText={browse.setQuery}
          autoFocus={autoFocus}
        />
        <FilterBar
          entries={all}
          facets={facets}
          sort={sort}
          onSort={browse.setSort}
          chosen={chosen}
          onChoose={browse.setChosen}
        />
        <Txt kind="tiny" color="muted" role="status">
          {counted(found.length, noun)}
        </Txt>
      </View>
      <List
        ref={list}
        data={found}
        renderItem={renderItem}
        keyExtractor={byPlace}
        keyboardDismissMode="on-drag"
        onScroll={onScroll}
        drawDistance={scrolledThrough === found ? DRAW_AHEAD : 0}
        ItemSeparatorComponent={null}
        ListHeaderComponent={idleHeader && !query.trim() ? <View>{idleHeader}</View> : null}
        ListEmptyComponent={found.length ? null : <NoResults browse={browse} noun={noun} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { paddingHorizontal: GUTTER, paddingBottom: 2 },
});
