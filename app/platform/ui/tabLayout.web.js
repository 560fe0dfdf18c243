import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { covered } from './covered';

/** Hides a tab that is not showing, and keeps its layout and scroll position. */
function TabScene({ children }) {
  const hidden = !useIsFocused();
  return (
    <View style={[StyleSheet.absoluteFill, hidden && styles.hidden]} {...covered(hidden)}>
      {children}
    </View>
  );
}

export const tabLayout = ({ children }) => <TabScene>{children}</TabScene>;

const styles = StyleSheet.create({ hidden: { contentVisibility: 'hidden' } });
