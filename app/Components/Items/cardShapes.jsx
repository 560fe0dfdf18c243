import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';
import { colors, frames } from '../../theme/palette';
import { Icon } from '../Kit';

const CREST = 104;
const CORNER = 34;

/** The points of a star about the crest's middle, taking each of the radii in turn. */
const star = (count, ...radii) =>
  Array.from({ length: count }, (_, at) => {
    const angle = (2 * Math.PI * at) / count;
    const radius = radii[at % radii.length];
    return `${CREST / 2 + radius * Math.sin(angle)},${CREST / 2 - radius * Math.cos(angle)}`;
  }).join(' ');

/** The item's icon on a gem in its rarity's colour. */
export function Crest({ icon, ink }) {
  return (
    <View aria-hidden style={styles.crest}>
      <Svg width={CREST} height={CREST}>
        <Polygon points={star(32, 52, 36, 44, 36)} fill={frames.wood.lit} />
        <Circle cx={CREST / 2} cy={CREST / 2} r={37} fill={colors.gold} />
        <Polygon points={star(8, 34)} fill={colors.night} stroke={colors[ink]} strokeWidth={2.5} />
      </Svg>
      <View style={styles.middle}>
        <Icon name={icon} size={38} color={ink} />
      </View>
    </View>
  );
}

export const Flourish = ({ ink }) => (
  <View aria-hidden style={styles.flourish}>
    <Svg width={200} height={14}>
      <Path d="M0 7 84 5.5v3zM200 7 116 5.5v3z" fill={colors.gold} />
      <Polygon points="100,0 110,7 100,14 90,7" fill={colors[ink]} />
    </Svg>
  </View>
);

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** A bracket in each corner of the parent. */
export const Corners = () =>
  CORNERS.map((place, at) => (
    <View key={at} aria-hidden style={[styles.corner, place]}>
      <Svg width={CORNER} height={CORNER}>
        <Path
          d="M0 0h34l-5 3H3v26l-3 5zM11 6l5 5-5 5-5-5z"
          fill={colors.gold}
          transform={`rotate(${at * 90} ${CORNER / 2} ${CORNER / 2})`}
        />
      </Svg>
    </View>
  ));

const styles = StyleSheet.create({
  crest: { width: CREST, height: CREST, alignSelf: 'center' },
  middle: {
    position: 'absolute',
    width: CREST,
    height: CREST,
    alignItems: 'center',
    justifyContent: 'center',
  },
  flourish: { alignSelf: 'center', marginVertical: 6 },
  corner: { position: 'absolute', margin: 5 },
});
