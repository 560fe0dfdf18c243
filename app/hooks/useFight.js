import { useSyncExternalStore } from 'react';
import { findIn } from '../rules/combat/fight';
import { campaignsUsing } from '../services/links';
import { createFightStore } from '../store/fightStore';
import { useSingleton } from './useApp';
import { useRecordStore } from './useRecords';

const whole = (value) => value;

/**
 * Follows `{ ready, openFight, disputes, failure }`, or the part that `read` returns. It does so in a hidden screen too,
 * so that the Combat tab never opens on the fight before.
 */
export function useFightState(read = whole) {
  const store = useSingleton(createFightStore);
  return useSyncExternalStore(store.subscribe, () => read(store.get()));
}

/** Follows the open fight, or the part that `read(fight, steps)` returns. Null while there is none. */
export const useFight = (read = whole) =>
  useFightState(({ openFight }) => openFight && read(openFight.fight, openFight.steps));

export const useCombatant = (id) => useFight((fight) => findIn(fight, id));

/** The campaign whose notes a fight belongs in: its own, else the only one that has its party. */
export const useFightCampaign = (encounterId) =>
  useRecordStore((records, app) => {
    const { campaignId, partyId } = records.get('encounters', encounterId) ?? {};
    const linking = campaignsUsing(app, 'party', partyId);
    return records.get('campaigns', campaignId) ?? (linking.length === 1 ? linking[0] : undefined);
  });

export const endedBefore = (records, id) =>
  id && records.all('encounters').find((row) => row.followedBy === id);

/** The fight whose End opened this one. */
export const useEndedBefore = (encounterId) => useRecordStore((records) => endedBefore(records, encounterId));
