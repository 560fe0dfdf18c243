import { View } from 'react-native';

/** expo-linear-gradient measures itself and draws twice in a browser. CSS needs neither. */
export function Gradient({ colors, end, style, ...rest }) {
  const backgroundImage = `linear-gradient(${end ? 'to bottom right' : 'to bottom'}, ${colors})`;
  return <View {...rest} style={[style, { backgroundImage }]} />;
}
