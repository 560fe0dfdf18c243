import { useFeedback } from '../../hooks/useFeedback';
import { eraseHistoryAndSnapshots } from '../../store/historyActions';
import { Button, Confirm } from '../Kit';

export function EraseHistoryButton() {
  const { open, run, toast } = useFeedback();
  async function erase() {
    const agreed = await open(Confirm, {
      title: 'Erase history and snapshots?',
      text: 'Every earlier version and every snapshot on this phone goes for good. Your data as it is now stays, and so do Recently deleted and the files that you exported.',
      confirm: 'Erase',
      danger: true,
    });
    if (agreed && (await run(eraseHistoryAndSnapshots))) toast('History and snapshots are erased.');
  }
  return <Button once icon="eraser" title="Erase history and snapshots" onPress={erase} />;
}
