import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Txt } from '../Components/Kit';
import { MiniPlayer } from '../Components/Music/MiniPlayer';
import { useSingleton, useStore } from '../hooks/useApp';
import { Gradient } from '../platform/ui/Gradient';
import { useKeyboardShown } from '../platform/ui/keyboard';
import { createTabsHiddenStore } from '../store/overlayStore';
import { buttons, colors } from '../theme/palette';

const Tab = memo(function Tab({ routeKey, name, icon, chosen, first, navigation }) {
  function choose() {
    // A stack hears this event, and returns to its first screen if its tab is already showing.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!chosen) navigation.navigate(name);
  }
  return (
    <Tap
      role="tab"
      label={name}
      aria-selected={chosen}
      onPress={choose}
      style={[styles.tab, !first && styles.groove]}
    >
      {chosen ? (
        <Gradient colors={buttons.primary.face} style={[styles.icon, styles.plate]}>
          <Icon name={icon} size={24} color="ink" />
        </Gradient>
      ) : (
        <View style={styles.icon}>
          <Icon name={icon} size={24} color="muted" />
        </View>
      )}
      <Txt kind="tab" color={chosen ? 'gold' : 'muted'} lines={1} maxFontSizeMultiplier={1.15}>
        {name}
      </Txt>
    </Tap>
  );
});

export function TabBar({ state, descriptors, navigation, insets }) {
  'use memo';
  const hidden = useStore(useSingleton(createTabsHiddenStore));
  const typing = useKeyboardShown();

  return (
    <View
      style={[
        hidden ? styles.underPad : styles.underTabs,
        { paddingBottom: insets.bottom },
        typing && styles.hidden,
      ]}
    >
      <MiniPlayer onOpen={() => navigation.navigate(state.routes[state.index].name, { screen: 'Music' })} />
      <View role="tablist" style={[styles.bar, hidden && styles.hidden]}>
        {state.routes.map((route, at) => (
          <Tab
            key={route.key}
            routeKey={route.key}
            name={route.name}
            icon={descriptors[route.key].options.icon}
            chosen={at === state.index}
            first={at === 0}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  underTabs: { backgroundColor: colors.tabBar },
  underPad: { backgroundColor: colors.panel },
  bar: { flexDirection: 'row', borderTopWidth: 2, borderTopColor: colors.tabGroove, paddingVertical: 4 },
  hidden: { display: 'none' },
  tab: { flex: 1, alignItems: 'center', paddingBottom: 2 },
  groove: { borderLeftWidth: 1, borderLeftColor: colors.tabGroove },
  icon: { width: 46, height: 36, alignItems: 'center', justifyContent: 'center' },
  plate: {
    borderRadius: 12,
    borderWidth: 2,
    borderColor: buttons.primary.edge,
    borderTopColor: buttons.primary.lit,
    borderLeftColor: buttons.primary.lit,
    boxShadow: `0 2px 0 ${buttons.primary.ledge}`,
    transform: [{ translateY: -5 }],
  },
});
