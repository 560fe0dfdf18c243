import { useEffect, useRef, useState } from 'react';
import { useApp, useSingleton, useStore } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useChildren, useDeviceValue, useRecordStore } from '../../hooks/useRecords';
import { isBlank, nextTitle } from '../../rules/notes';
import { strangerName } from '../../rules/notes/strangers';
import { logAs, reportError } from '../../services/errors';
import { tonightsNote } from '../../services/notes';
import {
  addQuickNote,
  dropQuickNote,
  keepQuickNote,
  UNSENT_QUICK_NOTE,
} from '../../services/notes/quickNote';
import { createStore } from '../../store/createStore';
import { Button, Chip, Chips, Field, Sheet } from '../Kit';

const BLANK = { text: '', secret: false, stranger: '' };
const KEEP_AFTER_MS = 400;

/** What is typed outlives the sheet, since a full disk takes neither the line nor its draft. */
const createTypedStore = () => createStore(null);

/** Another suggestion takes the place of the last. */
function withStranger({ text, stranger }, name) {
  if (stranger && text.includes(stranger)) return text.replace(stranger, name);
  return `${text.trimEnd()} ${name} `.trimStart();
}

/** Adds a line to tonight's note. Closing it adds the line too, so a stray tap loses nothing. */
export function QuickNote({ campaignId, close }) {
  const app = useApp();
  const { offerUndo } = useFeedback();
  const notes = useChildren('notes', campaignId);
  const tonight = useRecordStore((_, current) => tonightsNote(current, campaignId));
  const unsent = useDeviceValue(UNSENT_QUICK_NOTE);
  const store = useSingleton(createTypedStore);
  const [opened] = useState(unsent ?? BLANK);
  const typed = useStore(store) ?? opened;
  const setTyped = store.set;
  const [failure, setFailure] = useState(null);
  const sending = useRef(false);
  const title = tonight?.title ?? (notes && nextTitle(notes));

  useEffect(() => {
    if (typed === BLANK) return undefined;
    const keep = () => sending.current || keepQuickNote(app, typed).catch(logAs('keeping a quick note'));
    const timer = setTimeout(keep, KEEP_AFTER_MS);
    const release = app.records.holdUnsaved(async () => Boolean(await keep()));
    return () => {
      clearTimeout(timer);
      release();
    };
  }, [app, typed]);

  function added(undo) {
    close(true);
    store.set(null);
    offerUndo(`Added to ${tonightsNote(app, campaignId).title}`, undo);
  }

  function refused(error) {
    sending.current = false;
    setFailure(reportError(error, 'adding a quick note'));
  }

  function finish() {
    if (sending.current) return;
    sending.current = true;
    if (!isBlank(typed.text)) return void addQuickNote(app, campaignId, typed).then(added, refused);
    if (unsent) dropQuickNote(app).catch(logAs('dropping a quick note'));
    close();
    store.set(null);
  }

  function suggest() {
    const isTaken = (name) => notes?.some(({ npcs }) => npcs.includes(name));
    const stranger = strangerName(app.die, isTaken);
    setTyped({ ...typed, text: withStranger(typed, stranger), stranger });
  }

  const footer = (
    <>
      <Chips>
        <Chip
          text="Secret"
          icon="eye-off-outline"
          iconColor="arcane"
          selected={typed.secret}
          onPress={() => setTyped({ ...typed, secret: !typed.secret })}
        />
        <Chip
          text={typed.stranger ? 'Another name' : 'Suggest a name'}
          icon="account-question"
          onPress={suggest}
        />
      </Chips>
      <Button large once tone="primary" title="Add" disabled={isBlank(typed.text)} onPress={finish} />
    </>
  );

  return (
    <Sheet
      title="Quick note"
      subtitle={title && `Tonight · ${title}`}
      close={failure ? close : finish}
      footer={footer}
    >
      <Field
        name="What happened"
        placeholder="What happened?"
        multiline
        autoFocus
        value={typed.text}
        error={failure}
        onChangeText={(text) => setTyped({ ...typed, text })}
      />
    </Sheet>
  );
}
