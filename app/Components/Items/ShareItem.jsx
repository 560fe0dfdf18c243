import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { useDerived } from '../../hooks/useDerived';
import { useLoaded } from '../../hooks/useLoaded';
import { opening } from '../../rules/search/excerpt';
import {
  cardPages,
  cardParts,
  cardText,
  disguiseOf,
  hasCurse,
  unidentified,
  withInnocentName,
  withOpenHeading,
} from '../../rules/items/itemCard';
import { toggledIn } from '../../rules/lists';
import { linesOf, withoutMarkup } from '../../rules/markdown/lines';
import { PAGE_LINES } from '../../rules/markdown/pages';
import { dotted } from '../../rules/text';
import { sourceOf } from '../../services/browse';
import { guiseOf } from '../../services/items';
import { TEXT_GROWTH } from '../../theme/metrics';
import { Badge, Row, Toggle, Well } from '../Kit';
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

/** What is on the card of one item, as it starts: no curse, and every other paragraph. */
const usualChoice = (item) => ({ item, curse: false, switched: [] });

/** Previews an item's card and shares it. Each share starts with the curse off, and with any disguise on. */
export function ShareItem({ item: real, close }) {
  const app = useApp();
  const [revealed, setRevealed] = useState(false);
  const loadGuise = useCallback((of) => guiseOf(app, of), [app]);
  const { value: guise } = useLoaded(loadGuise, real);
  const isDisguised = Boolean(disguiseOf(real)) && guise !== real;
  const whole = isDisguised && !revealed ? (guise ?? unidentified(real)) : real;
  const [chosen, setChosen] = useState(usualChoice(null));
  const choice = chosen.item === whole ? chosen : usualChoice(whole);

  const open = withOpenHeading(whole);
  const isCursed = hasCurse(open);
  const item = isCursed && !choice.curse ? withInnocentName(open) : open;
  const { short, licence } = useDerived((app) => sourceOf(app, item));
  const parts = cardParts(item.description);
  const shown = parts.map(({ cursed }, at) => (!cursed || choice.curse) !== choice.switched.includes(at));
  const [choosing, setChoosing] = useState(false);
  // Larger text is both wider and taller.
  const growth = Math.min(TEXT_GROWTH, Math.max(1, useWindowDimensions().fontScale)) ** 2;
  const description = cardText(parts, (_, at) => shown[at]);
  const texts = cardPages(description, PAGE_LINES / growth);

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
        {isDisguised ? (
          <Toggle
            label="Show what it really is"
            detail="It passes for something else"
            value={revealed}
            onChange={setRevealed}
          />
        ) : null}
        {isCursed ? (
          <Toggle
            label="Show the curse"
            detail="Left off unless you switch it on"
            value={choice.curse}
            onChange={(on) =>
              setChosen({ ...choice, curse: on, switched: choice.switched.filter((at) => !parts[at].cursed) })
            }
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
              onPress={() => setChosen({ ...choice, switched: toggledIn(choice.switched, at) })}
            />
          ))}
        </Well>
      ) : null}
    </SharePreview>
  );
}
