import { deflateSync, inflateSync, strToU8 } from 'fflate';

// A preset dictionary of what most combatants hold, which every fight would otherwise spell out once.
// Stored fights and snapshots can only be read with these exact bytes, so never change them.
const dictionary = strToU8(
  [
    '"baseline":{"partyId":"","name":"","ac":1,"maxHp":,"initBonus":,"level":,"resistances":[],"immunities":[],',
    '"state":{"currentHp":null,"tempHp":0,"maxHpChange":0,"exhaustion":0,"halvedBy":0,"lasting":[],',
    '"successes":0,"failures":0,"dead":false},"unsent":false},"sourceType":"character","side":"ally",',
    '"attacks":[{"name":"","toHit":,"spell":false,"damage":[{"dice":{"count":1,"sides":6,"bonus":},',
    '"type":"bludgeoning"piercing"slashing"}],"extras":[]}],"counters":[{"name":"Legendary","kind":"legendary",',
    '{"id":"","encounterId":"","sourceType":"monster","sourceId":"srd-2024:","name":"","initiative":1,',
    '"initBonus":,"ac":1,"hp":0,"maxHp":,"tempHp":0,"conditions":[],"order":,"defeated":false,"side":"enemy",',
    '"noHp":false,"typed":false,"tiebreak":,"moved":null,"mob":null,"losesTies":false,"level":null,"xp":0,',
    '"hpChangedAt":null,"maxHpChange":0,"halvedBy":0,"exhaustion":0,"successes":0,"failures":0,"effects":[],',
    '"marks":[],"concentrationDcs":[],"attacks":[],"counters":[],"defences":[],"conditionImmunities":[],',
    '"baseline":null,"form":null,"handled":[],"wounds":[],"inLair":false,"card":null,"updatedAt":"20',
  ].join(''),
);

export const deflateCombatants = (json) => deflateSync(strToU8(json), { dictionary });

/** Gives the JSON as UTF-8. */
export const inflateCombatants = (bytes) => inflateSync(bytes, { dictionary });
