import { StatBlock } from '../../Components/Bestiary/StatBlock';
import { EntryScreen } from '../../Components/Browse/EntryScreen';
import { AddToGroup } from '../../Components/Groups/AddToGroup';
import { Button, Txt } from '../../Components/Kit';
import { useEntry } from '../../hooks/useEntry';
import { useFeedback } from '../../hooks/useFeedback';

const MISSING = {
  title: 'This monster isn’t in the catalogue',
  text: 'It may come from a book that this copy of the app was built without.',
};

export function StatBlockScreen({ route: { params } }) {
  const entry = useEntry('monster', params);
  const { open } = useFeedback();
  const { row, whole } = entry;
  const addToGroup = () => open(AddToGroup, { monster: row, campaignId: params.campaignId });
  return (
    <EntryScreen
      entry={entry}
      title="Stat block"
      missing={MISSING}
      footer={<Button large once tone="primary" icon="plus" title="Add to group" onPress={addToGroup} />}
    >
      {whole ? <StatBlock block={whole} /> : null}
      {whole?.habitats.length ? (
        <Txt kind="small" color="muted">{`Habitat: ${whole.habitats.join(', ')}`}</Txt>
      ) : null}
    </EntryScreen>
  );
}
