import { colors, frames } from '../../theme/palette';
import { styleCache } from '../../theme/styleCache';
import { Txt } from './Txt';

const SIZE = 38;
const RING = 2;

/** A number to scan a list by, such as a CR or an initiative, in a ring of a Frame's `tone`. `active` is solid gold. */
export function Medallion({ text, tone = 'ally', active }) {
  return (
    <Txt
      center
      kind={String(text).length > 2 ? 'tab' : 'name'}
      color={active ? 'ink' : 'text'}
      maxFontSizeMultiplier={1}
      style={discOf(tone, active)}
    >
      {text}
    </Txt>
  );
}

const discOf = styleCache((tone, active) => ({
  width: SIZE,
  height: SIZE,
  flexShrink: 0,
  lineHeight: SIZE - 2 * RING,
  borderRadius: SIZE / 2,
  borderWidth: RING,
  borderColor: active ? colors.gold : frames[tone].lit,
  backgroundColor: active ? colors.gold : colors.well,
}));
