import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  Empty,
  Inline,
  Prompt,
  Row,
  Screen,
  SearchField,
  Segmented,
  WellList,
} from '../../Components/Kit';
import { PAGE_LOOKS } from '../../services/kinds/pageLooks';
import { NO_MATCH } from '../../Components/Records/SearchSheet';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveIfGone } from '../../hooks/useLeave';
import { useNames } from '../../hooks/useNames';
import { useRecord, useRecordStore } from '../../hooks/useRecords';
import { useSearch } from '../../hooks/useSearch';
import { gistOf } from '../../rules/notes/reading';
import { byName } from '../../rules/text';
import { pageEntries } from '../../services/notes/names';
import { createPage } from '../../services/notes/pages';

const SORTS = [
  { value: null, title: 'All' },
  ...Object.entries(PAGE_LOOKS).map(([value, { title }]) => ({ value, title })),
];
const NO_NAMES = {
  icon: 'account-search',
  title: 'No names yet',
  text: 'List NPCs and locations in a note, one a line, and each gets a page.',
};

const nameOf = ({ name }) => name;
const textOf = ({ record }) => [...record.aliases, record.about].join('\n');

function Names({ campaign }) {
  const app = useApp();
  const navigation = useNavigation();
  const { open } = useFeedback();
  const [sort, setSort] = useState(null);
  const campaignId = campaign.id;
  const entries = useRecordStore((_, current) => pageEntries(current, campaignId));
  const listed = byName(entries.filter(({ record }) => !sort || record.field === sort));
  const { found, search } = useSearch(listed, nameOf, textOf);
  const show = (id) => navigation.navigate('Page', { id, campaignId });

  async function create(field) {
    const id = await open(Prompt, {
      title: `New ${PAGE_LOOKS[field].noun}`,
      label: 'Name',
      confirm: 'Create',
      autoCapitalize: 'words',
      submit: (name) => createPage(app, campaignId, field, name),
    });
    if (id) show(id);
  }

  const drawName = ({ item: { id, name, record } }) => (
    <Row
      once
      icon={PAGE_LOOKS[record.field].icon}
      title={name}
      detail={gistOf(record.about)}
      detailLines={1}
      onPress={() => show(id)}
    />
  );
  const pinned = (
    <>
      <SearchField label="Search names" {...search} />
      <Segmented label="Show" options={SORTS} value={sort} onChange={setSort} />
    </>
  );
  const footer = !search.value && (
    <Inline>
      {Object.entries(PAGE_LOOKS).map(([field, { noun }]) => (
        <Button key={field} large grow once title={`New ${noun}`} onPress={() => create(field)} />
      ))}
    </Inline>
  );

  return (
    <Screen title="Names" subtitle={campaign.name} scroll={false} pinned={pinned} footer={footer}>
      <WellList
        data={found}
        topKey={`${sort} ${search.value}`}
        renderItem={drawName}
        ListEmptyComponent={<Empty {...(listed.length ? NO_MATCH : NO_NAMES)} />}
      />
    </Screen>
  );
}

/** Every NPC and place of a campaign. */
export function CampaignNamesScreen({ route: { params } }) {
  const campaign = useRecord('campaigns', params.id);
  const directory = useNames(params.id);
  useLeaveIfGone(!campaign);
  return campaign && directory ? <Names campaign={campaign} /> : <Screen title="Names" />;
}
