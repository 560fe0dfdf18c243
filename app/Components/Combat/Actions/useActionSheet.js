import { useSingleton } from '../../../hooks/useApp';
import { createFeedback } from '../../../hooks/useFeedback';
import { createFightActions } from '../../../hooks/useFightActions';
import { textOnly } from '../../../rules/actions/action';
import { activeOf, findIn, isCharacter } from '../../../rules/combat/fight';
import { castsOf, characterCast, needsDc, withDc } from '../../../rules/resolve/casting';
import { fallReminder } from '../../../rules/resolve/reminders';
import { actorsFor, keypadSave, tappedAction } from '../../../rules/resolve/uses';
import { readSpell } from '../../../rules/spells/spellAction';
import { spellDcOf, spellsToCast } from '../../../services/fights/casting';
import { createCreatureStore, creaturesIn } from '../../../store/creatureStore';
import { createFightStore } from '../../../store/fightStore';
import { ActionSheet } from './ActionSheet';
import { CastSheet } from './CastSheet';
import { LegendaryMenu, MoreMenu } from './menus';
import { SpellMenu } from './SpellMenu';
import { NumberGrid, SAVE_DCS } from './numberSheets';

const loadSpell = (app, id) => app.library.load('spell', id);

function createActionSheetOpeners(app) {
  const { fight } = app.singleton(createFightStore);
  const creatures = app.singleton(createCreatureStore);
  const { open, run, toast } = app.singleton(createFeedback);
  const { act } = app.singleton(createFightActions);
  const creatureOf = (combatant) => creaturesIn(creatures.get())(combatant);
  const present = (ids) => ids.map((id) => findIn(fight(), id)).filter(Boolean);

  /** Offers what those who have dropped to 0 HP since `before` can still do. */
  function remindOfFallen(before, blows) {
    const { text, label, use, command } = fallReminder(before, fight(), creatureOf, blows) ?? {};
    if (text) toast(text, { label, run: () => (use ? propose(use) : act(command)) });
  }

  async function propose(use) {
    await creatures.whenRead();
    const before = fight();
    const applied = await open(ActionSheet, { use });
    if (applied) remindOfFallen(before);
    return applied;
  }

  /** An entry that casts one of several spells asks which. */
  async function start(ids, { action, cast } = {}) {
    await creatures.whenRead();
    const members = present(ids);
    if (!action || members.length === 0) return false;
    const casts = action.spellcasting && !cast ? castsOf(creatureOf(members[0]), action) : [];
    if (casts.length > 1) return spells(ids, [action]);
    const chosen = cast ?? casts[0];
    const actorIds = actorsFor(members, action, chosen?.counter ?? action.counter).map(({ id }) => id);
    return propose({ actorIds, action, cast: chosen });
  }

  async function fromMenu(ids, Menu, props) {
    await creatures.whenRead();
    return start(ids, await open(Menu, { id: ids[0], ...props }));
  }

  const spells = (ids, entries) => fromMenu(ids, SpellMenu, { entries });

  async function cast(id) {
    const [caster] = present([id]);
    const listed = await run(spellsToCast, caster, fight().encounter.edition);
    const spellId = listed && (await open(CastSheet, { name: caster.name, spells: listed }));
    const spell = spellId && (await run(loadSpell, spellId));
    if (!spell?.name) return false;
    const dc =
      spellDcOf(app, caster) ??
      (needsDc(readSpell(spell))
        ? await open(NumberGrid, { ...SAVE_DCS, title: `Spell save DC of ${caster.name}` })
        : null);
    return propose({
      actorIds: [id],
      action: textOnly(spell.name, []),
      cast: withDc(characterCast(spell, caster.level), dc ?? null),
    });
  }

  /** The keypad's damage, behind a save at the DC of whoever's turn it is. */
  async function saveAgainst(parts, targets) {
    const actor = activeOf(fight());
    const known = isCharacter(actor) ? spellDcOf(app, actor) : null;
    const dc = known ?? (await open(NumberGrid, SAVE_DCS));
    if (!dc) return false;
    const keypad = { parts, ability: 'dex', dc, half: true, asked: !known };
    return propose({ actorIds: [actor.id], action: keypadSave(keypad), keypad, targets });
  }

  return {
    propose,
    remindOfFallen,
    start,
    spells,
    cast,
    saveAgainst,
    more: (ids, actions) => fromMenu(ids, MoreMenu, { actions }),
    legendary: (id) => fromMenu([id], LegendaryMenu),
    tapped: (id, roll) =>
      propose({ actorIds: [id], action: tappedAction(roll, creatureOf(findIn(fight(), id))) }),
  };
}

/** The ways into the action sheet. Each resolves to whether anything was applied. */
export const useActionSheet = () => useSingleton(createActionSheetOpeners);
