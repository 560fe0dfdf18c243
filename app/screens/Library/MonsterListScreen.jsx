import { useCallback } from 'react';
import { MonsterBrowser } from '../../Components/Bestiary/MonsterBrowser';
import { AddToGroup } from '../../Components/Groups/AddToGroup';
import { RowAction, Screen } from '../../Components/Kit';
import { useFeedback } from '../../hooks/useFeedback';
import { useEdition } from '../../hooks/useRecords';

export function MonsterListScreen({ navigation }) {
  const edition = useEdition();
  const { open } = useFeedback();
  const show = useCallback(
    (row) => navigation.navigate('StatBlock', { id: row.id, edition: row.edition }),
    [navigation],
  );
  const addButton = useCallback(
    (monster) => (
      <RowAction
        once
        icon="plus-circle-outline"
        label={`Add to group: ${monster.name}`}
        onPress={() => open(AddToGroup, { monster })}
      />
    ),
    [open],
  );
  return (
    <Screen title="Monsters" scroll={false}>
      <MonsterBrowser edition={edition} onPick={show} renderAction={addButton} />
    </Screen>
  );
}
