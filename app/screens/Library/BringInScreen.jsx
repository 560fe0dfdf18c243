import { useState } from 'react';
import { BringInPreview } from '../../Components/BringIn/BringInPreview';
import { BringInStart } from '../../Components/BringIn/BringInStart';
import { useApp, useStore } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { createBringInStore } from '../../store/bringInStore';

/** Reads other tools' files or pasted text, into the campaign in `params` if there is one. */
export function BringInScreen({ navigation, route: { params } }) {
  const app = useApp();
  const [store] = useState(() => createBringInStore(app, params?.campaignId));
  const state = useStore(store);
  const { offerUndo } = useFeedback();

  async function add() {
    const done = await store.add();
    if (!done) return;
    navigation.goBack();
    offerUndo(`Added ${done.added}`, done.undo);
  }

  if (!state.plan) return <BringInStart failure={state.failure} store={store} />;
  return <BringInPreview state={state} store={store} onAdd={add} />;
}
