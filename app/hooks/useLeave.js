import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back once what a screen shows is `gone`, whether it was deleted here or in another tab. */
export function useLeaveIfGone(gone) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (gone) navigation.goBack();
    }, [gone, navigation]),
  );
}

/** Gives `leave()`, for after a delete. An editor may lie over the record's own screen, which has to go too. */
export function useLeaveRecord(id) {
  const navigation = useNavigation();
  return () => {
    const beneath = navigation.getState().routes.slice(0, -1);
    const stays = beneath.findLastIndex((route) => route.params?.id !== id);
    if (navigation.isFocused()) navigation.pop(beneath.length - stays);
  };
}
