import { Browser } from '../../Components/Browse/Browser';
import { Screen } from '../../Components/Kit';
import { spellRowLook } from '../../Components/Spells/spellLook';
import { useBrowse } from '../../hooks/library/useBrowse';
import { useEdition } from '../../hooks/useRecords';

export function SpellListScreen({ navigation, route: { params = {} } }) {
  const { campaignId, query } = params;
  const browse = useBrowse('spell', useEdition(campaignId, params.edition), query);
  const describe = (row) => ({
    ...spellRowLook(row),
    once: true,
    onPress: () => navigation.navigate('SpellDetail', { id: row.id, edition: row.edition, campaignId }),
  });
  return (
    <Screen title="Spells" scroll={false}>
      <Browser browse={browse} noun="spell" describe={describe} />
    </Screen>
  );
}
