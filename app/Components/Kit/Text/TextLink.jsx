import { InlineButton } from '../../../platform/ui/InlineButton';
import { colors } from '../../../theme/palette';

const LOOK = { color: colors.link, textDecorationLine: 'underline' };

/** Tappable words inside a Txt, whose type they keep. */
export const TextLink = ({ label, onPress, children }) => (
  <InlineButton label={label} onPress={onPress} style={LOOK}>
    {children}
  </InlineButton>
);
