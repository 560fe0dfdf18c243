import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../../hooks/useFeedback';
import { Button } from '../Button';
import { Confirm } from './dialogs';
import { Empty, Notice } from '../Layout';
import { Screen } from './Screen';

function statusOf({ failed, dirty, valid, record, restored, touched }) {
  if (failed) return 'Not saved';
  if (dirty) return 'Saving…';
  if (valid) return record ? 'Saved' : 'Saves as you type';
  if (record) return 'Saved in part';
  return restored || touched ? 'A draft until complete' : 'Saves as you type';
}

/** The Screen of a `useEditor` form: says whether it is saved, and has Done. */
export function EditorScreen({ editor, noun, actions, children, ...screen }) {
  const navigation = useNavigation();
  const { open, run } = useFeedback();

  if (editor.deleted) {
    const back = { title: 'Go back', onPress: navigation.goBack };
    return (
      <Screen title={screen.title}>
        <Empty icon="delete-outline" title={`This ${noun} has been deleted`} action={back} />
      </Screen>
    );
  }

  async function done() {
    if ((await editor.finish()) && editor.valid && navigation.isFocused()) navigation.goBack();
  }

  async function discard() {
    const text = editor.record
      ? `What is incomplete goes to Recently deleted. The rest of this ${noun} is saved, and stays.`
      : `This unfinished ${noun} goes to Recently deleted.`;
    if (await open(Confirm, { title: 'Discard the draft?', text, confirm: 'Discard', danger: true })) {
      run(editor.discardDraft);
    }
  }

  const notice =
    editor.restored && !editor.valid ? (
      <Notice
        text={editor.record ? 'You left something here incomplete.' : 'This is the draft that you left.'}
        actions={[{ title: 'Discard', onPress: discard }]}
      />
    ) : null;

  return (
    <Screen
      subtitle={statusOf(editor)}
      actions={
        <>
          {actions}
          <Button title="Done" once onPress={done} />
        </>
      }
      pinned={notice}
      {...screen}
    >
      {children}
    </Screen>
  );
}
