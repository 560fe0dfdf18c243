import { StyleSheet, Text } from 'react-native';
import { colors } from '../../../theme/palette';
import { fonts } from '../../../theme/type';

/** `{ text, hit }` pieces as the children of a Txt, with each hit in gold or in a `look` of its own. */
export const markedText = (pieces, look = styles.hit) =>
  pieces.map(({ text, hit }, at) =>
    hit ? (
      <Text key={at} style={look}>
        {text}
      </Text>
    ) : (
      text
    ),
  );

const styles = StyleSheet.create({ hit: { color: colors.gold, fontFamily: fonts.strong } });
