import { useState, useSyncExternalStore } from 'react';
import { findIn } from '../rules/combat/fight';
import { noDecisions, resolveUse, withoutRolls } from '../rules/resolve/resolve';
import { createThrows } from '../rules/resolve/throws';
import { createCreatureStore, creaturesIn } from '../store/creatureStore';
import { useApp, useSingleton } from './useApp';
import { useFight } from './useFight';

/** `creatureOf(combatant)`: what its stat block says, or undefined while that is being read or if it has none. */
export function useCreatures() {
  const store = useSingleton(createCreatureStore);
  return creaturesIn(useSyncExternalStore(store.subscribe, store.get));
}

/**
 * What would come of a use, as resolveUse gives it, and the ways to change that. `decide(fields)` sets decisions, and
 * `decideOn(map, key, fields)` one entry of a map. `result` is null if its actor has left the fight.
 */
export function useProposal(use) {
  const { die } = useApp();
  const fight = useFight();
  const creatureOf = useCreatures();
  const [{ dieFor, throws }, setDice] = useState(() => ({ dieFor: createThrows(die), throws: 1 }));
  const [decisions, setDecisions] = useState(() => noDecisions(use.targets));
  const isHere = fight && use.actorIds.every((id) => findIn(fight, id));
  const result = isHere ? resolveUse(fight, use, decisions, { creatureOf, dieFor }) : null;
  return {
    fight,
    creatureOf,
    decisions,
    throws,
    result,
    decide: (fields) => setDecisions((old) => ({ ...old, ...fields })),
    decideOn: (map, key, value) =>
      setDecisions((old) => ({
        ...old,
        [map]: { ...old[map], [key]: typeof value === 'object' ? { ...old[map][key], ...value } : value },
      })),
    rollAgain() {
      setDice({ dieFor: createThrows(die), throws: throws + 1 });
      setDecisions((old) => withoutRolls(old, result));
    },
  };
}
