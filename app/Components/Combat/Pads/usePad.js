import { useEffect, useState } from 'react';
import { useStore } from '../../../hooks/useApp';
import { findIn } from '../../../rules/combat/fight';
import { createStore } from '../../../store/createStore';

const BLANK_PAD = { targets: [], digits: '', type: null, met: [] };

function createPad() {
  const store = createStore(null);
  const changeTargets = (change) => store.update({ targets: change(store.get().targets) });
  return {
    ...store,
    /** `kind` is 'hp', 'conditions' or 'initiative'. An attack's damage opens it with `handed` parts and no target. */
    open: (kind, id, extra) =>
      store.set({ ...BLANK_PAD, kind, openerId: id, targets: id ? [{ id }] : [], ...extra }),
    close: () => store.set(null),
    isPicking: () => Boolean(store.get()) && store.get().kind !== 'initiative',
    toggleTarget: (id) =>
      changeTargets((targets) =>
        targets.some((target) => target.id === id)
          ? targets.filter((target) => target.id !== id)
          : [...targets, { id }],
      ),
    toggleSaved: (id) =>
      changeTargets((targets) =>
        targets.map((target) => (target.id === id ? { id, saved: !target.saved } : target)),
      ),
  };
}

/** The damage that a pad holds, as parts. */
export const partsOf = ({ handed, digits, type }) => handed ?? [{ amount: Number(digits), type }];

/** The pad at the foot of a fight. Its state is in a store, so a key redraws only what shows it. */
export const usePadControls = () => useState(createPad)[0];

/** The pad's state, or null. It closes when the one it was opened for leaves. */
export function usePad(controls, fight) {
  const pad = useStore(controls);
  const isHere = (id) => Boolean(fight && findIn(fight, id));
  const orphaned = pad?.openerId && !isHere(pad.openerId);
  useEffect(() => {
    if (orphaned) controls.close();
  }, [orphaned, controls]);
  return pad && !orphaned ? { ...pad, targets: pad.targets.filter(({ id }) => isHere(id)) } : null;
}
