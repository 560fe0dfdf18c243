import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Txt } from '../Components/Kit';
import { MiniPlayer } from '../Components/Music/MiniPlayer';
import { useSingleton, useStore } from '../hooks/useApp';
import { useKeyboardShown } from '../platform/ui/keyboard';
import { createTabsHiddenStore } from '../store/overlayStore';
import { colors } from '../theme/palette';

const Tab = memo(function Tab({ name, icon, chosen, navigation }) {
  function choose() {
    const { key } = navigation.getState().routes.find((route) => route.name === name);
    // A stack hears this event, and returns to its first screen if its tab is already showing.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!chosen) navigation.navigate(name);
  }
  return (
    <Tap role="tab" label={name} aria-selected={chosen} onPress={choose} style={styles.tab}>
      {chosen ? <View style={styles.marker} /> : null}
      <Icon name={icon} size={24} color={chosen ? 'gold' : 'muted'} />
      <Txt kind="tab" color={chosen ? 'gold' : 'muted'} lines={1} maxFontSizeMultiplier={1.15}>
        {name}
      </Txt>
    </Tap>
  );
});

/** It takes the `current` tab's name and not the navigator's state, which changes with every screen that opens. */
export const TabBar = memo(function TabBar({ tabs, current, navigation, bottom }) {
  const hidden = useStore(useSingleton(createTabsHiddenStore));
  const typing = useKeyboardShown();

  return (
    <View
      style={[
        hidden ? styles.underPad : styles.underTabs,
        { paddingBottom: bottom },
        typing && styles.hidden,
      ]}
    >
      <MiniPlayer onOpen={() => navigation.navigate(current, { screen: 'Music' })} />
      <View role="tablist" style={[styles.bar, hidden && styles.hidden]}>
        {tabs.map(({ name, icon }) => (
          <Tab key={name} name={name} icon={icon} chosen={name === current} navigation={navigation} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  underTabs: { backgroundColor: colors.tabBar },
  underPad: { backgroundColor: colors.panel },
  bar: { flexDirection: 'row' },
  hidden: { display: 'none' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 8 },
  marker: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.gold,
  },
});
