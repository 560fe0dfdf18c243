import { Empty, Screen } from '../../Components/Kit';
import { SearchEverything } from '../../Components/Search/SearchEverything';
import { useRecord } from '../../hooks/useRecords';

const NOTHING_TYPED = {
  icon: 'magnify',
  title: 'Look anything up',
  text: 'A monster, a spell, an item, a rule, or a word in your notes.',
};

/** The Library's search, opened from a hub or a fight. Takes `{ campaignId, edition, inFight, query }`. */
export function SearchScreen({ route: { params = {} } }) {
  const campaign = useRecord('campaigns', params.campaignId);
  return (
    <Screen title="Search" subtitle={campaign?.name} scroll={false}>
      <SearchEverything
        autoFocus
        firstText={params.query ?? ''}
        campaignId={campaign?.id}
        edition={params.edition}
        inFight={params.inFight}
      >
        <Empty {...NOTHING_TYPED} />
      </SearchEverything>
    </Screen>
  );
}
