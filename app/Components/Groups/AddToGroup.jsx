import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { addToGroup, startGroup } from '../../services/groups';
import { Button, Prompt } from '../Kit';
import { RecordPicker } from '../Records/RecordPicker';

/** Puts one of a monster in an existing or a new group. A new group is linked to `campaignId`, if given. */
export function AddToGroup({ monster, campaignId, close }) {
  const app = useApp();
  const { open, runUndoable, toast } = useFeedback();

  function addTo(group) {
    close();
    runUndoable(`Added ${monster.name} to ${group.name}`, addToGroup, group.id, monster.id, campaignId);
  }

  async function addToNew() {
    const name = await open(Prompt, {
      title: 'New group',
      label: 'Group name',
      confirm: 'Create',
      submit: (typed) => startGroup(app, { name: typed, monsterId: monster.id, campaignId }),
    });
    if (!name) return;
    close();
    toast(`Added ${monster.name} to ${name}`);
  }

  return (
    <RecordPicker
      type="group"
      title="Add to group"
      subtitle={monster.name}
      campaignId={campaignId}
      onPick={addTo}
      close={close}
      footer={<Button large once tone="primary" icon="plus" title="New group" onPress={addToNew} />}
    />
  );
}
