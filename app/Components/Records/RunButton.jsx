import { useFightLauncher } from '../../hooks/useFightLauncher';
import { Button } from '../Kit';

/** An editor's main action: saves, then opens Initiative setup with `fight`. */
export function RunButton({ editor, fight, ...button }) {
  const { start } = useFightLauncher();
  async function run() {
    if (await editor.finish()) start(fight);
  }
  return <Button large grow once tone="primary" icon="sword-cross" title="Run" onPress={run} {...button} />;
}
