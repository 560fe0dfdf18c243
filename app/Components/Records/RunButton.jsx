import { Button } from '../Kit';
import { useRun } from './useRun';

/** The main action of the editor of a party, group or boss: saves, then opens Initiative setup. */
export function RunButton({ editor, type, campaignId, partyId, ...button }) {
  const run = useRun();
  async function saveAndRun() {
    if (await editor.finish()) run(type, editor.id, { campaignId, partyId });
  }
  return (
    <Button large grow once tone="primary" icon="sword-cross" title="Run" onPress={saveAndRun} {...button} />
  );
}
