import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { namesOf } from '../../rules/combat/logWords';
import { longRestRestoresMaximum } from '../../rules/edition';
import { hasLoweredMaximum, inSeatOrder, longRested, shortRested } from '../../rules/party';
import { editionOfParty, restParty } from '../../services/parties';
import { Menu } from '../Kit';
import { ShortRestSheet } from './ShortRestSheet';

/**
 * Asks what a rest needs to know. Each function resolves to `rested(character)`, which gives a character's
 * state after it, or to undefined if the user backs out.
 */
export function useRestQuestions() {
  const { open } = useFeedback();
  return {
    async long(characters, edition) {
      const lowered = characters.filter(hasLoweredMaximum);
      const resting = (keepsLoweredMaximum) => (character) =>
        longRested(character, { keepsLoweredMaximum, edition });
      if (!lowered.length || longRestRestoresMaximum(edition)) return resting(false);
      let rested;
      const choosing = (keepsLoweredMaximum) => () => {
        rested = resting(keepsLoweredMaximum);
      };
      await open(Menu, {
        title: `Lowered maximum HP: ${namesOf(lowered)}`,
        subtitle: `By the ${edition} rules a rest restores it only if its cause says so, as most drains do.`,
        options: [
          { title: 'Rest, and restore it', icon: 'heart-plus', onPress: choosing(false) },
          { title: 'Rest, and keep it lowered', icon: 'heart-minus', onPress: choosing(true) },
        ],
      });
      return rested;
    },
    async short(characters) {
      const healing = await open(ShortRestSheet, { characters });
      return healing && ((character) => shortRested(character, healing[character.id] ?? 0));
    },
  };
}

/** `long()` and `short()` rest a party, and offer Undo. */
export function useRests(partyId, campaignId) {
  const app = useApp();
  const { runUndoable } = useFeedback();
  const ask = useRestQuestions();
  const resting = (question, says) => async () => {
    const characters = inSeatOrder(app.records.children('characters', partyId));
    const rested = await question(characters, editionOfParty(app, partyId, campaignId));
    const { name } = app.records.get('parties', partyId) ?? {};
    if (rested && name) await runUndoable(`${name} ${says}`, restParty, partyId, rested);
  };
  return { long: resting(ask.long, 'is rested'), short: resting(ask.short, 'took a short rest') };
}
