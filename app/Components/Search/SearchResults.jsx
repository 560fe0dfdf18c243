import { useDeferredValue } from 'react';
import { useSearchEverything } from '../../hooks/library/useSearchEverything';
import { byPlace, Empty, List, LiveText, Scroll } from '../Kit';
import { NO_MATCH } from '../Records/SearchSheet';
import { CatalogueSection, RecordSection, RuleSection } from './sections';

export const SEARCH_LABEL = 'Search everything';

const SECTIONS = { record: RecordSection, rule: RuleSection };
/** The sections share about one screenful of rows. */
const [ROWS, LEAST_ROWS] = [9, 3];

function summaryOf(sections, loading) {
  if (sections.length === 0) return loading ? 'Searching…' : null;
  return sections[0].corrected ? 'Nothing is spelt that way. These are close.' : null;
}

/**
 * What `text` finds in the Library, the rules and the campaign, or every campaign if none is given. It fills a Screen
 * that does not scroll. While nothing is typed it shows its children. `inFight` makes a monster's button add it there.
 */
export function SearchResults({ text, campaignId, edition, inFight, children }) {
  const query = useDeferredValue(text).trim();
  const { sections, loading } = useSearchEverything(query, campaignId, edition);
  if (!query) return <Scroll keyboardDismissMode="on-drag">{children}</Scroll>;

  const most = Math.max(LEAST_ROWS, Math.floor(ROWS / sections.length));
  const summary = summaryOf(sections, loading);
  const shared = { most, query, campaignId, edition, inFight };

  function drawSection({ item: section }) {
    const Section = SECTIONS[section.type] ?? CatalogueSection;
    return <Section key={section.id} section={section} {...shared} />;
  }

  // A List, because each campaign has a section.
  return (
    <List
      data={sections}
      topKey={query}
      keyExtractor={byPlace}
      renderItem={drawSection}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        summary ? (
          <LiveText kind="small" color="muted">
            {summary}
          </LiveText>
        ) : null
      }
      ListEmptyComponent={loading ? null : <Empty {...NO_MATCH} />}
    />
  );
}
