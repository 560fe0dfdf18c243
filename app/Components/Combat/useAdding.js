import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions } from '../../hooks/useFightActions';
import { whyNoRoom } from '../../rules/combat/roster';
import { editionFor } from '../../services/editions';
import { describeMissing } from '../../services/fights/recruiting';
import { addLairAction, addToFight } from '../../store/fightActions';
import { AddMonsterSheet } from './Sheets/AddMonsterSheet';
import { ManualEntryDialog } from './Sheets/EntryDialogs';
import { SourceSheet } from './Sheets/SourceSheet';

/** The ways to add to the open fight, each a function that asks what it needs to. */
export function useAdding() {
  const app = useApp();
  const navigation = useNavigation();
  const { open, run, toast } = useFeedback();
  const { fight } = useFightActions();
  const campaign = () => app.records.get('encounters', fight()?.encounter.id)?.campaignId ?? undefined;
  const present = () => fight()?.combatants.length ?? 0;

  async function add(choice) {
    const missing = choice && (await run(addToFight, choice.sources, choice.initiative));
    if (missing?.length) toast(describeMissing(missing));
  }

  const fromRecords = (type, editor, sourcesOf) => async () => {
    const choice = await open(SourceSheet, { type, campaignId: campaign() });
    if (choice?.id) add({ sources: sourcesOf(choice.id) });
    else if (choice) navigation.navigate(editor, { campaignId: campaign() });
  };

  return {
    party: fromRecords('party', 'PartyEditor', (partyId) => ({ partyId })),
    group: fromRecords('group', 'GroupEditor', (groupId) => ({ groupId })),
    boss: fromRecords('boss', 'BossEditor', (bossId) => ({ bosses: [{ bossId, qty: 1 }] })),
    monster() {
      const { edition = editionFor(app, null), status } = fight()?.encounter ?? {};
      open(AddMonsterSheet, {
        edition,
        campaignId: campaign(),
        begun: status === 'active',
        present: present(),
      }).then(add);
    },
    manual() {
      const crowded = whyNoRoom(present(), 1);
      if (crowded) toast(crowded);
      else open(ManualEntryDialog);
    },
    lair: () => run(addLairAction),
  };
}
