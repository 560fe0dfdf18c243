import { useNavigation } from '@react-navigation/native';
import { useRecordStore } from '../../hooks/useRecords';
import { tonightsNote } from '../../services/notes';
import { Button, Frame, Inline, LiveText, Screen, Txt } from '../Kit';
import { useNoteActions } from '../Notes/useNoteActions';

/** The note of a night, once it has one. */
export const useNoteOf = ({ campaignId, at }) =>
  useRecordStore((_, app) => campaignId && tonightsNote(app, campaignId, at));

export function ShareRecap({ note, ...button }) {
  const { share } = useNoteActions();
  return (
    <Button
      large
      grow
      once
      icon="share-variant"
      title="Share the recap"
      onPress={() => share(note)}
      {...button}
    />
  );
}

/** A night that has been wrapped up: what came of it, and the way to its note and its recap. */
export function Wrapped({ night, text, onUndo, ...screen }) {
  const navigation = useNavigation();
  const note = useNoteOf(night);
  const footer = note && (
    <Inline>
      <Button
        large
        once
        title="Note"
        label="Open the note"
        onPress={() => navigation.navigate('Note', { id: note.id, campaignId: note.campaignId })}
      />
      <ShareRecap note={note} tone="primary" />
    </Inline>
  );
  return (
    <Screen {...screen} footer={footer}>
      <Frame tone="wood" padded>
        <LiveText kind="small" color="gold">
          {note ? `Wrapped up, in “${note.title}”` : 'Wrapped up'}
        </LiveText>
        <Txt>{text}</Txt>
      </Frame>
      {onUndo ? <Button once icon="undo-variant" title="Undo" onPress={onUndo} /> : null}
    </Screen>
  );
}
