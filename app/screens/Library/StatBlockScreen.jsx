import { StatBlock } from '../../Components/Bestiary/StatBlock';
import { useAddToFight } from '../../Components/Bestiary/useAddToFight';
import { EntryScreen } from '../../Components/Browse/EntryScreen';
import { AddToGroup } from '../../Components/Groups/AddToGroup';
import { LinkButton } from '../../Components/Kit';
import { useEntry } from '../../hooks/library/useEntry';
import { useFeedback } from '../../hooks/useFeedback';
import { useEdition } from '../../hooks/useRecords';
import { copyAsBoss } from '../../services/bosses';

const MISSING = {
  title: 'This monster isn’t in the catalogue',
  text: 'It was deleted, or comes from a book that this copy of the app lacks.',
};

export function StatBlockScreen({ navigation, route: { params } }) {
  const { campaignId } = params;
  const entry = useEntry('monster', params);
  const { row, whole } = entry;
  const edition = useEdition(campaignId, row?.edition);
  const { open, run } = useFeedback();
  const addToFight = useAddToFight();

  async function edit() {
    const id = row.custom ? row.id : await run(copyAsBoss, row, campaignId);
    if (id) navigation.navigate('BossEditor', { id, campaignId }, { pop: true });
  }

  const look = row?.custom
    ? { title: 'Edit', label: 'Edit boss' }
    : { title: 'Copy', label: 'Copy and edit' };

  return (
    <EntryScreen
      entry={entry}
      title="Stat block"
      missing={MISSING}
      actions={<LinkButton once {...look} onPress={edit} />}
      other={{ title: 'Add to group', onPress: () => open(AddToGroup, { monster: row, campaignId }) }}
      main={{ title: 'Add to fight', onPress: () => addToFight(row) }}
    >
      {whole ? <StatBlock block={{ ...whole, edition }} /> : null}
    </EntryScreen>
  );
}
