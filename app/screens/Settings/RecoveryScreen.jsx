import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RecoveryOptions } from '../../Components/Backup/RecoveryOptions';
import { Backdrop, Button, Empty, Notice, Scroll, Stack } from '../../Components/Kit';
import { isOpenElsewhere, relaunch } from '../../platform/instance';
import { whyFailed } from '../../rules/backup/failures';
import { UnprotectedUpdate } from '../../services/backup/recovery';
import { NewerDatabase } from '../../data/repository';
import { reportError } from '../../services/errors';
import { GUTTER } from '../../theme/metrics';

const UNTOUCHED = 'The data file is kept as it is, whatever you choose here.';

function situation(error) {
  if (isOpenElsewhere(error)) {
    const text = 'Your data is safe. Close the other tab, then try again.';
    return { icon: 'tab', title: 'The app is open in another tab', text };
  }
  if (error instanceof UnprotectedUpdate) {
    const text = `This update changes how your data is stored, and the snapshot before it failed. ${whyFailed(error.cause)} Nothing has been changed.`;
    return { icon: 'shield-alert', title: 'The safety snapshot failed', text, skippable: true };
  }
  if (error instanceof NewerDatabase) {
    const text = `Update the app to open it, or go on from a snapshot or a backup. ${UNTOUCHED}`;
    return { icon: 'update', title: 'Your data is from a newer version', text, restorable: true };
  }
  const text = `${whyFailed(error)} ${UNTOUCHED}`;
  return { icon: 'database-alert', title: 'Your data could not be opened', text, restorable: true };
}

/** Shown in place of the app when its database will not open. `recover(options)` boots again, or rejects. */
export function RecoveryScreen({ error, storage, retry, recover }) {
  const { bottom } = useSafeAreaInsets();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  const { skippable, restorable, ...words } = situation(error);

  async function attempt(work) {
    setBusy(true);
    setFailure(null);
    try {
      await work();
    } catch (cause) {
      reportError(cause, 'recovering');
      setFailure(whyFailed(cause));
    }
    setBusy(false);
  }

  async function tryAgain() {
    await relaunch(retry);
    setFailure('It still can’t be opened.');
  }

  return (
    <Backdrop>
      <Scroll>
        <Empty {...words} />
        <Button
          title="Try again"
          tone={restorable ? 'plain' : 'primary'}
          once
          disabled={busy}
          onPress={() => attempt(tryAgain)}
        />
        {skippable ? (
          <Button
            title="Go on without it"
            tone="danger"
            once
            disabled={busy}
            onPress={() => attempt(() => recover({ unprotected: true }))}
          />
        ) : null}
        {restorable ? (
          <RecoveryOptions storage={storage} recover={recover} attempt={attempt} busy={busy} />
        ) : null}
      </Scroll>
      <Stack style={{ padding: GUTTER, paddingBottom: bottom + GUTTER }}>
        <Notice danger={!busy} text={busy ? 'Working…' : failure} />
      </Stack>
    </Backdrop>
  );
}
