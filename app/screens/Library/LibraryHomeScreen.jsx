import { Screen } from '../../Components/Kit';

export function LibraryHomeScreen() {
  return <Screen title="Library" />;
}
