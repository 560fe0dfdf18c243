import { Sheet } from '../Kit';
import { MonsterBrowser } from './MonsterBrowser';

/** Resolves to the chosen monster's index row. */
export function MonsterPicker({ edition, title = 'Choose a monster', close }) {
  return (
    <Sheet tall scroll={false} title={title} close={close}>
      <MonsterBrowser edition={edition} onPick={close} autoFocus />
    </Sheet>
  );
}
