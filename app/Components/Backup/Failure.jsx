import { Button, Dialog, LiveText } from '../Kit';

/** Says what went wrong, and stays until it is read. With `action`, that button resolves to true. */
export function Failure({ title, text, action, close }) {
  const buttons = (
    <>
      {action ? <Button title={action} once onPress={() => close(true)} /> : null}
      <Button title="OK" tone="primary" once onPress={close} />
    </>
  );
  return (
    <Dialog title={title} close={close} footer={buttons}>
      <LiveText alert center>
        {text}
      </LiveText>
    </Dialog>
  );
}
