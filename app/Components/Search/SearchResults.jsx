import { useDeferredValue, useLayoutEffect, useRef } from 'react';
import { useSearchEverything } from '../../hooks/library/useSearchEverything';
import { Empty, LiveText, Scroll } from '../Kit';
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
  const scroll = useRef(null);
  useLayoutEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  const most = Math.max(LEAST_ROWS, Math.floor(ROWS / sections.length));
  const summary = query ? summaryOf(sections, loading) : null;
  const shared = { most, query, campaignId, edition, inFight };
  return (
    <Scroll ref={scroll} keyboardDismissMode="on-drag">
      {query ? null : children}
      {summary ? (
        <LiveText kind="small" color="muted">
          {summary}
        </LiveText>
      ) : null}
      {query && !loading && sections.length === 0 ? <Empty {...NO_MATCH} /> : null}
      {sections.map((section) => {
        const Section = SECTIONS[section.type] ?? CatalogueSection;
        return <Section key={section.id} section={section} {...shared} />;
      })}
    </Scroll>
  );
}
