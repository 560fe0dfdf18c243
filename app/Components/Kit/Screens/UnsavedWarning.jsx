import { View } from 'react-native';
import { useSingleton, useStore } from '../../../hooks/useApp';
import { createUnsavedWorkStore } from '../../../store/unsavedWorkStore';
import { Notice } from '../Layout';

/** Stays on every screen while typed work has not reached the disk. */
export function UnsavedWarning({ style }) {
  const unsavedWork = useSingleton(createUnsavedWorkStore);
  const failure = useStore(unsavedWork);
  if (!failure) return null;
  return (
    <View style={style}>
      <Notice
        danger
        text={`${failure} Keep the app open: what you typed is saved as soon as it can be.`}
        actions={[{ title: 'Retry', onPress: unsavedWork.retry }]}
      />
    </View>
  );
}
