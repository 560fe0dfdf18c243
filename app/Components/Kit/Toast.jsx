import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSingleton, useStore } from '../../hooks/useApp';
import { createToastStore } from '../../store/toastStore';
import { GAP, GUTTER, RADIUS } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Notice } from './Layout';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

/** The message that follows an action. It floats above a screen's footer, never over it. */
export const Toast = memo(function Toast() {
  const store = useSingleton(createToastStore);
  const toast = useStore(store);
  const shown = useIsFocused() && toast;

  useEffect(() => {
    if (!shown) return undefined;
    const lingers = shown.action || shown.tone === 'danger';
    const timer = setTimeout(() => store.set(null), lingers ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown, store]);

  if (!shown) return null;
  const act = () => {
    store.set(null);
    toast.action.run();
  };
  return (
    <View style={[styles.toast, !toast.action && styles.passive]}>
      <Notice
        text={toast.text}
        danger={toast.tone === 'danger'}
        actions={toast.action ? [{ title: toast.action.label, once: true, onPress: act }] : []}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: GAP,
    borderWidth: 2,
    borderRadius: RADIUS.frame + 2,
    borderColor: colors.text,
    paddingBottom: 3,
    backgroundColor: colors.night,
    boxShadow: `0 0 14px 6px ${colors.scrim}`,
  },
  passive: { pointerEvents: 'none' },
});
