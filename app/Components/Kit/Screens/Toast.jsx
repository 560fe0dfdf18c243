import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSingleton, useStore } from '../../../hooks/useApp';
import { createOverlayStore } from '../../../store/overlayStore';
import { createToastStore } from '../../../store/toastStore';
import { GUTTER } from '../../../theme/metrics';
import { Notice } from '../Layout';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

function Message({ store, toast: { id, text, tone, action }, screenKey }) {
  const navigation = useNavigation();
  const overlays = useSingleton(createOverlayStore);
  const covered = useStore(overlays, () => overlays.get().length > 0);
  const lingers = Boolean(action) || tone === 'danger';

  useEffect(() => {
    // An action that also navigates has done so by the next task, and its message then goes to the new screen.
    const timer = setTimeout(() => navigation.isFocused() && store.pin(id, screenKey), 0);
    return () => {
      clearTimeout(timer);
      if (store.get()?.screenKey === screenKey) store.dismiss(id);
    };
  }, [store, id, screenKey, navigation]);

  useEffect(() => {
    if (covered) return undefined;
    const timer = setTimeout(() => store.dismiss(id), lingers ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [store, id, lingers, covered]);

  function act() {
    store.dismiss(id);
    action.run();
  }

  return (
    <View style={styles.toast}>
      <Notice
        text={text}
        danger={tone === 'danger'}
        actions={action ? [{ title: action.label, once: true, onPress: act }] : []}
        onDismiss={() => store.dismiss(id)}
      />
    </View>
  );
}

/**
 * The message that follows an action. It takes its own room above a screen's footer, so it covers nothing and moves
 * no button. It ends when the user leaves that screen.
 */
export function Toast() {
  const store = useSingleton(createToastStore);
  const toast = useStore(store);
  const { key } = useRoute();
  const focused = useIsFocused();
  if (!focused || !toast || (toast.screenKey ?? key) !== key) return null;
  return <Message key={toast.id} store={store} toast={toast} screenKey={key} />;
}

const styles = StyleSheet.create({ toast: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 6 } });
