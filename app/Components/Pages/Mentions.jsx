import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { showDate } from '../../rules/dates';
import { firstMentions } from '../../rules/notes/names/mentions';
import { counted, dotted, fold } from '../../rules/text';
import { markedText, Row, SectionHeader, Stack, Txt, WellList } from '../Kit';

const FIRST_SCREENFUL = 10;

function MentionRow({ mention: { note, section, text, found, secret, pieces } }) {
  const navigation = useNavigation();
  const overline = dotted(
    showDate(note.sessionDate),
    note.title,
    section === 'plans' && 'planned',
    secret && 'secret',
  );
  const place = { section, line: text, words: [fold(found)] };
  return (
    <Row
      once
      chevron
      icon={secret ? 'eye-off-outline' : undefined}
      iconColor="arcane"
      overline={overline}
      title={markedText(pieces)}
      titleLines={3}
      label={note.title}
      spoken={[overline, pieces.map((piece) => piece.text).join('')]}
      onPress={() => navigation.navigate('Note', { id: note.id, campaignId: note.campaignId, ...place })}
    />
  );
}

const drawMention = ({ item }) => <MentionRow mention={item} />;

/** Every line about a page, newest first, under its children. The first screenful does not wait for the rest. */
export function Mentions({ page, directory, children }) {
  const wanted = useDeferredValue(Infinity, FIRST_SCREENFUL);
  const { mentions, noteCount, isWhole } = firstMentions(page, directory, wanted);
  const header = (
    <Stack>
      {children}
      <SectionHeader title={isWhole ? `In ${counted(noteCount, 'note')}` : 'In notes'} />
    </Stack>
  );
  return (
    <WellList
      data={mentions}
      renderItem={drawMention}
      ListHeaderComponent={header}
      ListEmptyComponent={<Txt color="muted">Write “{page.name}” in any note, and that line shows here.</Txt>}
    />
  );
}
