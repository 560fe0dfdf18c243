import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDerived } from '../../hooks/useDerived';
import { opening } from '../../rules/search/excerpt';
import { cardPages, cardParts, cardText, mentionsCurse, withOpenHeading } from '../../rules/items/itemCard';
import { linesOf, withoutMarkup } from '../../rules/markdown/lines';
import { PAGE_LINES } from '../../rules/markdown/pages';
import { dotted } from '../../rules/text';
import { sourceOf } from '../../services/browse';
import { Badge, Notice, Row, Toggle, Well } from '../Kit';
import { SharePreview } from '../ShareImage/SharePreview';
import { ItemCard } from './ItemCard';

const PartRow = ({ part, shown, onPress }) => (
  <Row
    title={opening(withoutMarkup(linesOf(part.text)[0]))}
    titleKind="small"
    checked={shown}
    badge={part.cursed ? <Badge text="Curse" color="arcane" /> : null}
    onPress={onPress}
  />
);

/** Previews an item's card and shares it. Each paragraph can be switched, and the curse starts off every time. */
export function ShareItem({ item: whole, close }) {
  const item = withOpenHeading(whole);
  const { short, licence } = useDerived((app) => sourceOf(app, item));
  const parts = cardParts(item.description);
  const [shown, setShown] = useState(() => parts.map(({ cursed }) => !cursed));
  const [choosing, setChoosing] = useState(false);
  // Larger text is both wider and taller. No text grows past 1.6 times.
  const growth = Math.min(1.6, Math.max(1, useWindowDimensions().fontScale)) ** 2;
  const description = cardText(parts, (_, at) => shown[at]);
  const texts = cardPages(description, PAGE_LINES / growth);
  const showsCurse = parts.some(({ cursed }, at) => cursed && shown[at]);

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
      <View>
        {parts.some(({ cursed }) => cursed) ? (
          <Toggle
            label="Show the curse"
            detail="Left off unless you switch it on"
            value={showsCurse}
            onChange={(on) => setShown(parts.map(({ cursed }, at) => (cursed ? on : shown[at])))}
          />
        ) : null}
        {parts.length > 1 ? (
          <Toggle
            label="Choose paragraphs"
            detail={`${shown.filter(Boolean).length} of ${parts.length} are on the card`}
            value={choosing}
            onChange={setChoosing}
          />
        ) : null}
      </View>
      {choosing ? (
        <Well>
          {parts.map((part, at) => (
            <PartRow
              key={at}
              part={part}
              shown={shown[at]}
              onPress={() => setShown(shown.map((on, place) => (place === at ? !on : on)))}
            />
          ))}
        </Well>
      ) : null}
      {!showsCurse && mentionsCurse(`${item.name} ${description}`) ? (
        <Notice text="This card mentions a curse. Read it before you share it." />
      ) : null}
    </SharePreview>
  );
}
