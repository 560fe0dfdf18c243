import { Platform } from 'react-native';
import { useStore } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { errorLog } from '../../platform/errorLog';
import { counted } from '../../rules/text';
import { shareErrorLog } from '../../services/errors';
import { Button, Frame, Inline, SectionHeader, Sheet, Txt } from '../Kit';

const ErrorLogSheet = ({ entries, close }) => (
  <Sheet title="Error log" subtitle="Newest first" close={close}>
    {entries.map((entry) => (
      <Txt key={entry} kind="tiny" selectable>
        {entry}
      </Txt>
    ))}
  </Sheet>
);

export function ErrorLogSection({ version }) {
  const entries = useStore(errorLog);
  const { open, run } = useFeedback();
  const heading = `Dungeon Master Toolkit ${version} on ${Platform.OS} ${Platform.Version}`;
  return (
    <>
      <SectionHeader title="Error log" />
      <Frame padded>
        <Txt kind="name">{entries.length ? counted(entries.length, 'error') : 'No errors'}</Txt>
        <Txt color="muted">
          If something goes wrong, the app notes where. The log holds nothing that you wrote, and leaves this
          phone only if you share it or the system backs it up.
        </Txt>
        {entries.length ? (
          <Inline>
            <Button
              grow
              title="Show"
              label="Show the error log"
              onPress={() => open(ErrorLogSheet, { entries })}
            />
            <Button
              grow
              once
              title="Share"
              label="Share the error log"
              onPress={() => run(shareErrorLog, heading)}
            />
            <Button grow once title="Clear" label="Clear the error log" onPress={errorLog.clear} />
          </Inline>
        ) : null}
      </Frame>
    </>
  );
}
