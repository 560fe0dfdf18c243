import { StyleSheet, Text } from 'react-native';
import { colors } from '../../theme/palette';

/** Tappable words inside a Txt, whose type they keep. */
export const TextLink = ({ label, onPress, children }) => (
  <Text role="button" aria-label={label} onPress={onPress} style={styles.link}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ link: { color: colors.link, textDecorationLine: 'underline' } });
