import { useCallback } from 'react';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useLoaded } from '../../hooks/useLoaded';
import { showDate } from '../../rules/dates';
import { counted, dotted } from '../../rules/text';
import { copyNotes, notesElsewhere } from '../../services/notes';
import { PickSheet } from '../Records/PickSheet';

const NONE = [];

async function loadRows(app, campaignId) {
  return (await notesElsewhere(app, campaignId)).map(({ note, campaign, copied }) => ({
    id: note.id,
    title: note.title,
    detail: dotted(campaign.name, showDate(note.sessionDate)),
    taken: copied && 'Copied',
  }));
}

/** "Link existing" for notes. */
export function CopyNotes({ campaignId, close }) {
  const app = useApp();
  const { offerUndo } = useFeedback();
  const load = useCallback((id) => loadRows(app, id), [app]);
  const { value: rows = NONE, loading, error } = useLoaded(load, campaignId);
  if (error) throw error;
  const copy = async (ids) =>
    offerUndo(`Copied ${counted(ids.length, 'note')}`, await copyNotes(app, ids, campaignId));
  const none = {
    icon: 'notebook',
    title: 'No other campaign has notes',
    text: 'Close this and tap New to write one.',
  };

  return (
    <PickSheet
      title="Copy notes"
      subtitle="A note belongs to one campaign, so this one gets its own copies."
      rows={rows}
      empty={loading ? { title: 'Loading…' } : none}
      confirm="Copy"
      submit={copy}
      close={close}
    />
  );
}
