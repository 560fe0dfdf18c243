import { useFeedback } from '../../hooks/useFeedback';
import { useRecordStore } from '../../hooks/useRecords';
import { campaignParty, chooseParty } from '../../services/parties';
import { PartyTable } from '../Characters/PartyTable';
import { Button } from '../Kit';
import { EntryRow } from './EntryRow';
import { ABOVE_CHARACTERS } from './hubHeights';
import { firstFew, HubSection } from './HubSection';

/** The party that Run takes, as a table, and the others, each one tap from taking its place. */
export function PartySection({ entries, campaignId, actions, top }) {
  const { runUndoable } = useFeedback();
  const partyId = useRecordStore((_, app) => campaignParty(app, campaignId)?.id);
  const inPlay = entries.find(({ id }) => id === partyId);
  const others = firstFew(entries.filter((entry) => entry !== inPlay));
  const shown = inPlay ? [inPlay, ...others] : others;
  const choose = ({ id, name }) =>
    runUndoable(`The campaign’s party is now ${name}`, chooseParty, campaignId, id);

  return (
    <HubSection
      type="party"
      campaignId={campaignId}
      actions={actions}
      shown={shown}
      left={entries.length - shown.length}
    >
      {inPlay ? (
        <>
          <EntryRow entry={inPlay} actions={actions} remark={others.length > 0 && 'Run takes this party'} />
          <PartyTable top={top + ABOVE_CHARACTERS} partyId={partyId} campaignId={campaignId} />
        </>
      ) : null}
      {others.map((entry) => (
        <EntryRow key={entry.id} entry={entry} actions={actions}>
          <Button once title="Use" label={`Use ${entry.name}`} onPress={() => choose(entry)} />
        </EntryRow>
      ))}
    </HubSection>
  );
}
