import { Screen } from '../../Components/Kit';

export function ToolsHomeScreen() {
  return <Screen title="Tools" />;
}
