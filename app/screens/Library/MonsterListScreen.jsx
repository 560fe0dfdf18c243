import { MonsterBrowser } from '../../Components/Bestiary/MonsterBrowser';
import { AddToGroup } from '../../Components/Groups/AddToGroup';
import { RowAction, Screen } from '../../Components/Kit';
import { useFeedback } from '../../hooks/useFeedback';
import { useEdition } from '../../hooks/useRecords';

export function MonsterListScreen({ navigation }) {
  const edition = useEdition();
  const { open } = useFeedback();
  const show = (row) => navigation.navigate('StatBlock', { id: row.id, edition: row.edition });
  const addButton = (monster) => (
    <RowAction
      once
      icon="plus-circle-outline"
      label={`Add to group: ${monster.name}`}
      onPress={() => open(AddToGroup, { monster })}
    />
  );
  return (
    <Screen title="Monsters" scroll={false}>
      <MonsterBrowser edition={edition} onPick={show} renderAction={addButton} />
    </Screen>
  );
}
