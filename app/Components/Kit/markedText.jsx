import { StyleSheet, Text } from 'react-native';
import { colors } from '../../theme/palette';
import { fonts } from '../../theme/type';

/** `{ text, hit }` pieces as the children of a Txt, with each hit in gold. */
export const markedText = (pieces) =>
  pieces.map(({ text, hit }, at) => (
    <Text key={at} style={hit && styles.hit}>
      {text}
    </Text>
  ));

const styles = StyleSheet.create({ hit: { color: colors.gold, fontFamily: fonts.strong } });
