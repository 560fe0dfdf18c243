import { useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { announce } from '../../platform/announce';
import { copyText } from '../../platform/clipboard';
import { Button } from '../Kit';

const copy = (_, text) => copyText(text);

/** It answers on its own face, as a sheet would hide a toast. */
export function CopyButton({ text, ...button }) {
  const { run } = useFeedback();
  const [copied, setCopied] = useState(null);
  async function onPress() {
    if (!(await run(copy, text))) return;
    setCopied(text);
    announce('Copied');
  }
  return <Button title={copied === text ? 'Copied' : 'Copy'} {...button} onPress={onPress} />;
}
