import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSingleton } from '../../../hooks/useApp';
import { useBack } from '../../../hooks/useBack';
import { createTabsHiddenStore } from '../../../store/overlayStore';
import { createToastStore } from '../../../store/toastStore';
import { DISPLAY_GROWTH, GUTTER } from '../../../theme/metrics';
import { IconButton, LiveText, raisedPanel, Txt } from '../../Kit';

/** A pad that takes the place of the footer and the tabs, and leaves the rows above it tappable. */
export function Panel({ title, hint, value, action, close, children }) {
  const tabsHidden = useSingleton(createTabsHiddenStore);
  const toasts = useSingleton(createToastStore);
  const showing = useIsFocused();
  useBack(showing ? close : null);
  useLayoutEffect(() => {
    if (!showing) return undefined;
    // The rows need the room, and an offer about the last action is now out of date.
    if (toasts.get()?.action) toasts.set(null);
    tabsHidden.set(true);
    return () => tabsHidden.set(false);
  }, [tabsHidden, toasts, showing]);

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.words}>
          <Txt kind="name" role="heading" lines={1} maxFontSizeMultiplier={DISPLAY_GROWTH}>
            {title}
          </Txt>
          <Txt kind="tiny" color="muted" lines={2} maxFontSizeMultiplier={DISPLAY_GROWTH}>
            {hint}
          </Txt>
        </View>
        {value === undefined ? null : (
          <LiveText quietAtFirst kind="dice" color="gold" testID="pad-value" maxFontSizeMultiplier={1.1}>
            {value}
          </LiveText>
        )}
        {action}
        <IconButton icon="close" label="Close the pad" once onPress={close} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...raisedPanel, paddingHorizontal: GUTTER, paddingBottom: 8, maxHeight: '68%' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingTop: 4, marginRight: -8 },
  words: { flex: 1 },
});
