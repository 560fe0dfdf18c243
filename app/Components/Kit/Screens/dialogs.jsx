import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { reportError } from '../../../services/errors';
import { Button } from '../Button';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Inline } from '../Layout';
import { Dialog, Sheet } from './Overlay';
import { Tap } from '../Tap';
import { Txt } from '../Txt';

// Open these with `useFeedback().open(Confirm, props)`.

export const DialogButtons = ({ close, cancel = 'Cancel', ...confirm }) => (
  <Inline>
    <Button title={cancel} grow onPress={close} />
    <Button tone="primary" grow once {...confirm} />
  </Inline>
);

/** Resolves to true if the user agrees. */
export function Confirm({ title, text, confirm, cancel, danger, close }) {
  const tone = danger ? 'danger' : 'primary';
  const buttons = (
    <DialogButtons close={close} cancel={cancel} title={confirm} tone={tone} onPress={() => close(true)} />
  );
  return (
    <Dialog title={title} close={close} footer={buttons}>
      <Txt center>{text}</Txt>
    </Dialog>
  );
}

/** Asks for one line and resolves to what `submit(text)` does. If that throws, the message shows and the text stays. */
export function Prompt({
  title,
  label,
  initial = '',
  confirm = 'Save',
  submit,
  Input = Field,
  close,
  ...field
}) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);
  const answer = async () => close((await submit(text)) ?? true);
  async function send() {
    if (busy) return;
    setBusy(true);
    try {
      await answer();
    } catch (failure) {
      setError(reportError(failure, 'answering a prompt'));
      setBusy(false);
    }
  }
  return (
    <Dialog
      title={title}
      close={close}
      footer={<DialogButtons close={close} title={confirm} onPress={send} />}
    >
      <Input
        label={label}
        value={text}
        onChangeText={setText}
        error={error}
        autoFocus
        selectTextOnFocus={Boolean(initial)}
        onSubmitEditing={send}
        {...field}
      />
    </Dialog>
  );
}

/** `options` are `{ title, icon, danger, onPress }`; false entries are skipped. */
export function Menu({ title, subtitle, options, close }) {
  const choose = (option) => {
    close();
    option.onPress();
  };
  return (
    <Sheet title={title} subtitle={subtitle} close={close}>
      {options.filter(Boolean).map((option, at) => (
        <Tap key={at} label={option.title} once onPress={() => choose(option)} style={styles.option}>
          {option.icon ? <Icon name={option.icon} color={option.danger ? 'danger' : 'gold'} /> : null}
          <Txt color={option.danger ? 'danger' : 'text'} style={styles.title}>
            {option.title}
          </Txt>
        </Tap>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 44, paddingHorizontal: 4 },
  title: { flex: 1 },
});
