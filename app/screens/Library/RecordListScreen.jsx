import { useCallback, useMemo } from 'react';
import { Button, Empty, List, Menu, Screen, SearchField } from '../../Components/Kit';
import { DraftRow } from '../../Components/Records/DraftRow';
import { NO_MATCH } from '../../Components/Records/SearchSheet';
import { RecordRow } from '../../Components/Records/RecordRow';
import { noneOf, SHARED_TYPES } from '../../Components/Records/sharedTypes';
import { useRecordMenu } from '../../Components/Records/useRecordMenu';
import { LinkToCampaign } from '../../Components/Records/LinkToCampaign';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecords } from '../../hooks/useRecords';
import { useSearch } from '../../hooks/useSearch';
import { LINKED } from '../../rules/records/collections';
import { byName, capitalised, counted } from '../../rules/text';

const nameOf = (record) => record.name;

/** Every party, group, boss or custom item, linked or not. */
export function RecordListScreen({ navigation, route }) {
  const { type } = route.params;
  const { noun, plural, editor } = SHARED_TYPES[type];
  const all = useRecords(LINKED[type]);
  const sorted = useMemo(() => byName(all), [all]);
  const { found, search } = useSearch(sorted, nameOf);
  const optionsFor = useRecordMenu();
  const { open } = useFeedback();
  const create = () => navigation.navigate(editor);

  const renderItem = useCallback(
    ({ item: { id, name } }) => {
      const link = () => open(LinkToCampaign, { entityType: type, entityId: id });
      const options = [
        { title: 'Link to campaign', icon: 'link-variant', onPress: link },
        ...optionsFor({ type, id }),
      ];
      return <RecordRow type={type} id={id} onMenu={() => open(Menu, { title: name, options })} />;
    },
    [type, open, optionsFor],
  );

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
      <List
        data={found}
        renderItem={renderItem}
        ListEmptyComponent={<Empty {...(all.length ? NO_MATCH : noneOf(type))} />}
      />
    </Screen>
  );
}
