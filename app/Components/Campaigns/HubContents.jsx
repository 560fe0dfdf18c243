import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useHub } from '../../hooks/useHub';
import { useRecordStore } from '../../hooks/useRecords';
import { HUB_SECTIONS } from '../../services/kinds';
import { campaignParty } from '../../services/parties';
import { Button, Later } from '../Kit';
import { GroupSection } from './GroupSection';
import { PlainSection } from './HubSection';
import { sectionTops } from './hubHeights';
import { PartySection } from './PartySection';
import { SectionTiles } from './SectionTiles';
import { Tonight } from './Tonight';
import { useEntryActions } from './useEntryActions';

/** These come first, as a game night needs them most. */
const OWN_SECTIONS = { group: GroupSection, party: PartySection };
const TYPES = [...new Set([...Object.keys(OWN_SECTIONS), ...HUB_SECTIONS.map(({ type }) => type)])];

/** What scrolls in a hub. Nothing until the campaign's notes are in, so that nothing moves under a finger. */
export function HubContents({ campaignId }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { contents } = useHub(campaignId);
  const actions = useEntryActions(campaignId);
  const characterCount = useRecordStore((records, app) => {
    const party = campaignParty(app, campaignId);
    return party ? records.children('characters', party.id).length : 0;
  });
  if (!contents) return null;
  const { entries, fights, planned } = contents;
  const tops = sectionTops(TYPES, contents, characterCount, width);

  return (
    <>
      <SectionTiles campaignId={campaignId} entries={entries} />
      <Tonight fights={fights} planned={planned} />
      {TYPES.map((type, at) => {
        const Section = OWN_SECTIONS[type] ?? PlainSection;
        return (
          <Later key={type} top={tops[at]}>
            <Section
              top={tops[at]}
              type={type}
              campaignId={campaignId}
              entries={entries[type]}
              actions={actions}
            />
          </Later>
        );
      })}
      <Later top={tops.at(-1)}>
        <Button
          once
          icon="import"
          title="Bring in"
          onPress={() => navigation.navigate('BringIn', { campaignId })}
        />
      </Later>
    </>
  );
}
