import { Screen } from '../../Components/Kit';

export function FightScreen() {
  return <Screen title="Combat" />;
}
