import { MonsterBrowser } from '../../Components/Bestiary/MonsterBrowser';
import { Screen } from '../../Components/Kit';
import { useAddMonsterButton } from '../../Components/Search/useAddMonsterButton';
import { useEdition } from '../../hooks/useRecords';

export function MonsterListScreen({ navigation, route: { params = {} } }) {
  const { campaignId, query, inFight } = params;
  const edition = useEdition(campaignId, params.edition);
  const show = (row) => navigation.navigate('StatBlock', { id: row.id, edition: row.edition, campaignId });
  const addButton = useAddMonsterButton(campaignId, inFight);
  return (
    <Screen title="Monsters" scroll={false}>
      <MonsterBrowser edition={edition} query={query} onPick={show} renderAction={addButton} />
    </Screen>
  );
}
