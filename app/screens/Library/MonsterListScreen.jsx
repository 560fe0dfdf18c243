import { MonsterBrowser } from '../../Components/Bestiary/MonsterBrowser';
import { AddToGroup } from '../../Components/Groups/AddToGroup';
import { RowAction, Screen } from '../../Components/Kit';
import { useFeedback } from '../../hooks/useFeedback';
import { useEdition } from '../../hooks/useRecords';

export function MonsterListScreen({ navigation, route: { params = {} } }) {
  const { campaignId, query } = params;
  const edition = useEdition(campaignId, params.edition);
  const { open } = useFeedback();
  const show = (row) => navigation.navigate('StatBlock', { id: row.id, edition: row.edition, campaignId });
  const addButton = (monster) => (
    <RowAction
      once
      icon="plus-circle-outline"
      label={`Add to group: ${monster.name}`}
      onPress={() => open(AddToGroup, { monster, campaignId })}
    />
  );
  return (
    <Screen title="Monsters" scroll={false}>
      <MonsterBrowser edition={edition} query={query} onPick={show} renderAction={addButton} />
    </Screen>
  );
}
