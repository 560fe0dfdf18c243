import { useState } from 'react';
import { useApp } from '../../../hooks/useApp';
import { useSettings } from '../../../hooks/useRecords';
import { reportError } from '../../../services/errors';
import { changeSettings } from '../../../services/settings';
import { chooseRolledHp, chooseSharedRolls } from '../../../store/fightActions';
import { Notice, Sheet, Toggle } from '../../Kit';

export function SetupOptionsSheet({ close }) {
  const app = useApp();
  const settings = useSettings();
  const [failure, setFailure] = useState(null);
  const option = (key, change) => ({
    value: settings[key],
    onChange: (value) =>
      (change ? change(value) : changeSettings(app, { [key]: value })).then(
        () => setFailure(null),
        (error) => setFailure(reportError(error, 'changing a setup option')),
      ),
  });
  return (
    <Sheet title="Setup options" subtitle="Remembered for every fight" close={close}>
      <Notice danger text={failure} />
      <Toggle
        label="Roll enemies only"
        detail="Roll all leaves the players to roll their own."
        {...option('rollEnemiesOnly')}
      />
      <Toggle
        label="One roll for identical monsters"
        detail="They are a mob, with one row and one turn."
        {...option('shareRolls', (on) => chooseSharedRolls(app, on))}
      />
      <Toggle
        label="Rolled HP"
        detail="Each monster rolls its hit dice, instead of the average."
        {...option('rollHp', (on) => chooseRolledHp(app, on))}
      />
    </Sheet>
  );
}
