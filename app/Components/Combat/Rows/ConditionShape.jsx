import Svg, { Path } from 'react-native-svg';
import { CONCENTRATING, INCAPACITATING } from '../../../rules/combat/conditions';
import { colors } from '../../../theme/palette';

const RING = 'M5 0a5 5 0 1 0 0 10A5 5 0 0 0 5 0zm0 2.5a2.5 2.5 0 1 1 0 5 2.5 2.5 0 0 1 0-5z';
const STOP = 'M3 0h4l3 3v4l-3 3H3L0 7V3z';
const DIAMOND = 'M5 0l5 5-5 5-5-5z';

/** A ring for concentration, a stop sign for a condition that costs the turn, and a diamond for the rest. */
export function ConditionShape({ condition }) {
  const stops = INCAPACITATING.includes(condition);
  return (
    <Svg width={10} height={10} viewBox="0 0 10 10" aria-hidden>
      <Path
        d={stops ? STOP : condition === CONCENTRATING ? RING : DIAMOND}
        fill={stops ? colors.danger : colors.arcane}
      />
    </Svg>
  );
}
