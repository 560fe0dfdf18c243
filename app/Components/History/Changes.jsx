import { useFeedback } from '../../hooks/useFeedback';
import { inSentence } from '../../rules/history/wording';
import { COLLECTIONS } from '../../rules/kinds';
import { restoreFields } from '../../services/history/versions';
import { Button, Inline, LinkButton, Stack, Txt } from '../Kit';
import { ChangedText } from './ChangedText';
import { CopyButton } from './CopyButton';

/** What one entry of History changed, with the way to take back each field, or the whole record. */
export function Changes({ entry: { collection, key, changes, whole, unused } }) {
  const { runUndoable } = useFeedback();
  const { noun } = COLLECTIONS[collection];
  const restore = (what, values) => runUndoable(`Restored ${what}`, restoreFields, collection, key, values);
  const restorable = changes.filter((change) => !change.isCurrent);
  const wholeDiffers = !unused && Object.keys(whole).length > Math.min(1, restorable.length);

  return (
    <Stack>
      {changes.map(({ field, label, before, text, isCurrent }) => {
        const what = `the ${inSentence(label)}`;
        return (
          <Stack key={field}>
            {changes.length > 1 ? <Txt kind="strong">{label}</Txt> : null}
            <ChangedText {...text} />
            <Inline>
              {text.before ? <CopyButton label={`Copy ${what}`} text={text.before} /> : null}
              <Button
                grow
                once
                tone={restorable.length === 1 && !isCurrent ? 'primary' : 'plain'}
                title={isCurrent ? 'Already as it was' : `Restore ${what}`}
                disabled={isCurrent}
                onPress={() => restore(what, { [field]: before })}
              />
            </Inline>
          </Stack>
        );
      })}
      {restorable.length > 0 ? (
        <Txt kind="small" color="muted">
          The rest of the {noun} stays as it is now.
        </Txt>
      ) : null}
      {wholeDiffers ? (
        <LinkButton once title={`Restore the whole ${noun}`} onPress={() => restore(`the ${noun}`, whole)} />
      ) : null}
    </Stack>
  );
}
