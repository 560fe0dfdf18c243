import { Button, Empty, Menu, Screen, SearchField, WellList } from '../../Components/Kit';
import { DraftRow } from '../../Components/Records/DraftRow';
import { noneOf } from '../../Components/Records/noneOf';
import { NO_MATCH } from '../../Components/Records/SearchSheet';
import { RecordRow } from '../../Components/Records/RecordRow';
import { useRecordMenu } from '../../Components/Records/useRecordMenu';
import { LinkToCampaign } from '../../Components/Records/LinkToCampaign';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecords } from '../../hooks/useRecords';
import { useSearch } from '../../hooks/useSearch';
import { byName, capitalised, counted } from '../../rules/text';
import { RECORD_TYPES } from '../../services/kinds';

const NONE = [];
const nameOf = (record) => record.name;

/** Every party, group, boss or custom item, linked or not. */
export function RecordListScreen({ navigation, route }) {
  const { type } = route.params;
  const { collection, ownNoun: noun, ownPlural: plural, editor } = RECORD_TYPES[type];
  const loaded = useRecords(collection);
  const all = loaded ?? NONE;
  const sorted = byName(all);
  const { found, search } = useSearch(sorted, nameOf);
  const optionsFor = useRecordMenu();
  const { open } = useFeedback();
  const create = () => navigation.navigate(editor);

  const renderItem = ({ item: { id, name } }) => {
    const link = () => open(LinkToCampaign, { entityType: type, entityId: id });
    const options = [
      RECORD_TYPES[type].inHub && { title: 'Link to campaign', icon: 'link-variant', onPress: link },
      ...optionsFor({ type, id }),
    ];
    return <RecordRow type={type} id={id} onMenu={() => open(Menu, { title: name, options })} />;
  };

  return (
    <Screen
      title={capitalised(plural)}
      subtitle={all.length ? counted(all.length, noun, plural) : null}
      scroll={false}
      pinned={
        <>
          {all.length ? <SearchField label={`Search ${plural}`} {...search} /> : null}
          <DraftRow type={type} onPress={create} />
        </>
      }
      footer={<Button large once tone="primary" icon="plus" title={`New ${noun}`} onPress={create} />}
    >
      <WellList
        data={found}
        topKey={search.value}
        renderItem={renderItem}
        ListEmptyComponent={loaded && <Empty {...(all.length ? NO_MATCH : noneOf(type))} />}
      />
    </Screen>
  );
}
