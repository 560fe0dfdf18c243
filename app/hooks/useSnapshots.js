import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { createSnapshotStore } from '../store/snapshotStore';
import { useSingleton, useStore } from './useApp';

/** The snapshot store's state, read again from the disk whenever the screen is shown. */
export function useSnapshots() {
  const store = useSingleton(createSnapshotStore);
  useFocusEffect(useCallback(() => void store.refresh(), [store]));
  return useStore(store);
}
