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
    /** `kind` is 'hp', 'conditions' or 'initiative'. */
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
    /** Chooses all of a mob, or none if all are chosen. */
    toggleTargets(ids) {
      const { targets } = store.get();
      const missing = ids.filter((id) => !targets.some((target) => target.id === id)).map((id) => ({ id }));
      store.update({
        targets: missing.length ? [...targets, ...missing] : targets.filter(({ id }) => !ids.includes(id)),
        narrows: null,
      });
    },
    /** For damage, a pip goes from target to saved to neither. If the pad `narrows` its mob, it takes their place. */
    tapPip(id) {
      const { kind, targets, narrows } = store.get();
      if (narrows?.includes(id))
        return store.update({
          targets: [...targets.filter((each) => !narrows.includes(each.id)), { id }],
          narrows: null,
        });
      const target = targets.find((each) => each.id === id);
      const next = !target ? { id } : kind === 'hp' && !target.saved ? { id, saved: true } : [];
      return changeTargets(() => targets.filter((each) => each !== target).concat(next));
    },
    toggleSaved: (id) =>
      changeTargets((targets) =>
        targets.map((target) => (target.id === id ? { id, saved: !target.saved } : target)),
      ),
  };
}

/** The damage that a pad holds, as parts. */
export const partsOf = ({ digits, type }) => [{ amount: Number(digits), type }];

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
