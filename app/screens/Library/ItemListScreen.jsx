import { ItemBrowser } from '../../Components/Items/ItemBrowser';
import { Button, Screen } from '../../Components/Kit';
import { useEdition } from '../../hooks/useRecords';

export function ItemListScreen({ navigation, route: { params = {} } }) {
  const { campaignId, query } = params;
  const edition = useEdition(campaignId, params.edition);
  const rowProps = (row) => ({
    once: true,
    onPress: () => navigation.navigate('ItemDetail', { id: row.id, edition: row.edition, campaignId }),
  });
  const add = (
    <Button once icon="plus" title="New" label="New item" onPress={() => navigation.navigate('ItemEditor')} />
  );
  return (
    <Screen title="Magic items" actions={add} scroll={false}>
      <ItemBrowser edition={edition} query={query} rowProps={rowProps} />
    </Screen>
  );
}
