import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme/metrics';
import { Scroll, SearchField } from '../Kit';
import { SearchResults } from './SearchResults';

/**
 * A search of the Library, the rules and the campaign, or every campaign if none is given. It fills a Screen that does
 * not scroll. While nothing is typed it shows its children. `inFight` makes a monster's button add it there.
 */
export function SearchEverything({ firstText = null, autoFocus, campaignId, edition, inFight, children }) {
  // Null until the field is first used, so that a visit on the way to a list reads no campaign's notes.
  const [text, setText] = useState(firstText);
  return (
    <>
      <View style={styles.field}>
        <SearchField
          label="Search everything"
          autoFocus={autoFocus}
          value={text ?? ''}
          onChangeText={setText}
          onFocus={() => setText((typed) => typed ?? '')}
        />
      </View>
      {text === null ? (
        <Scroll>{children}</Scroll>
      ) : (
        <SearchResults query={text.trim()} campaignId={campaignId} edition={edition} inFight={inFight}>
          {children}
        </SearchResults>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: GUTTER, paddingBottom: 4 } });
