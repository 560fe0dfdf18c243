import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback';
import { Button } from './Button';
import { Confirm } from './dialogs';
import { Empty, Notice } from './Layout';
import { Screen } from './Screen';

function statusOf({ failure, dirty, valid, record, restored, touched }) {
  if (failure) return 'Not saved';
  if (dirty) return 'Saving…';
  if (valid) return record ? 'Saved' : 'Saves as you type';
  return restored || touched ? 'A draft until complete' : 'Saves as you type';
}

/** The Screen of a `useEditor` form: says whether it is saved, offers a retry, and has Done. */
export function EditorScreen({ editor, noun, actions, pinned, children, ...screen }) {
  const navigation = useNavigation();
  const { open, run, toast } = useFeedback();

  if (editor.deleted) {
    const back = { title: 'Go back', onPress: navigation.goBack };
    return (
      <Screen title={screen.title}>
        <Empty icon="delete-outline" title={`This ${noun} has been deleted`} action={back} />
      </Screen>
    );
  }

  async function done() {
    if (await editor.finish()) {
      if (navigation.isFocused()) navigation.goBack();
    } else if (!editor.valid) toast(`${Object.values(editor.errors)[0]}.`);
  }

  async function discard() {
    const text = `What you typed since this ${noun} was last complete will be lost.`;
    if (await open(Confirm, { title: 'Discard the draft?', text, confirm: 'Discard', danger: true })) {
      run(editor.discardDraft);
    }
  }

  const notices = (
    <>
      <Notice danger text={editor.failure} actions={[{ title: 'Retry', onPress: editor.flush }]} />
      {editor.restored && !editor.valid ? (
        <Notice text="This is the draft that you left." actions={[{ title: 'Discard', onPress: discard }]} />
      ) : null}
      {pinned}
    </>
  );

  return (
    <Screen
      subtitle={statusOf(editor)}
      actions={
        <>
          {actions}
          <Button title="Done" once onPress={done} />
        </>
      }
      pinned={notices}
      {...screen}
    >
      {children}
    </Screen>
  );
}
