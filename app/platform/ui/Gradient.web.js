import { View } from 'react-native';
import { styleCache } from '../../theme/styleCache';

const faceOf = styleCache((towards, colors) => ({
  backgroundImage: `linear-gradient(to ${towards}, ${colors})`,
}));

/** expo-linear-gradient measures itself and draws twice in a browser. CSS needs neither. */
export function Gradient({ colors, start, end, style, ...rest }) {
  return <View {...rest} style={[style, faceOf(end ? 'bottom right' : 'bottom', colors)]} />;
}
