import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDerived } from '../../hooks/useDerived';
import { CARD_LINES, cardPages, mentionsCurse, withoutCurse } from '../../rules/itemCard';
import { dotted } from '../../rules/text';
import { sourceOf } from '../../services/browse';
import { Notice, Toggle } from '../Kit';
import { SharePreview } from '../ShareImage/SharePreview';
import { ItemCard } from './ItemCard';

/** Previews an item's card and shares it. The curse starts switched off every time. */
export function ShareItem({ item, close }) {
  const { short, licence } = useDerived((app) => sourceOf(app, item));
  const [showCurse, setShowCurse] = useState(false);
  // Larger text is both wider and taller. No text grows past 1.6 times.
  const growth = Math.min(1.6, Math.max(1, useWindowDimensions().fontScale)) ** 2;
  const safe = withoutCurse(item.description);
  const shown = showCurse ? item.description : safe;
  const texts = cardPages(shown, CARD_LINES / growth);

  const pages = texts.map((text, at) => (
    <ItemCard
      key={at}
      item={item}
      text={text}
      first={at === 0}
      credit={dotted(!item.custom && short, licence, texts.length > 1 && `${at + 1} of ${texts.length}`)}
    />
  ));

  return (
    <SharePreview title="Share card" name={item.name} pages={pages} close={close}>
      {safe === item.description ? null : (
        <Toggle
          label="Show the curse"
          detail="Left off unless you switch it on"
          value={showCurse}
          onChange={setShowCurse}
        />
      )}
      {!showCurse && mentionsCurse(`${item.name} ${safe}`) ? (
        <Notice text="This card mentions a curse. Read it before you share it." />
      ) : null}
    </SharePreview>
  );
}
