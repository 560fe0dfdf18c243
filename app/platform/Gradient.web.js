import { StyleSheet, View } from 'react-native';

const sheets = new Map();

/** Each gradient becomes a CSS class once, which is cheaper than a style on every element. */
function styleOf(backgroundImage) {
  if (!sheets.has(backgroundImage))
    sheets.set(backgroundImage, StyleSheet.create({ face: { backgroundImage } }));
  return sheets.get(backgroundImage).face;
}

/** expo-linear-gradient measures itself and draws twice in a browser. CSS needs neither. */
export function Gradient({ colors, start, end, style, ...rest }) {
  const face = styleOf(`linear-gradient(${end ? 'to bottom right' : 'to bottom'}, ${colors})`);
  return <View {...rest} style={[style, face]} />;
}
