import { Button, Confirm, Row, RowAction, Screen, SectionHeader, Txt, Well } from '../../Components/Kit';
import { useFeedback } from '../../hooks/useFeedback';
import { useMissingBooks } from '../../hooks/library/useMissingBooks';
import { useRecordStore, useSettings } from '../../hooks/useRecords';
import { BOOK_ABOVE, describeBook } from '../../rules/books';
import { dotted } from '../../rules/text';
import { removeBook, setBookHidden } from '../../services/books';

const MISSING = 'Not on this phone. Bring in its file again, or remove it.';

function BookRow({ book, hidden, missing }) {
  const { open, run, runUndoable } = useFeedback();
  const { key, title, broughtIn } = book;

  async function remove() {
    const text = `“${title}” goes to Recently deleted. Campaigns, groups and fights keep what they use from it.`;
    const agreed = await open(Confirm, { title: 'Remove this book?', text, confirm: 'Remove', danger: true });
    if (agreed) await runUndoable(`Removed ${title}`, removeBook, key);
  }

  const shape = missing
    ? { icon: 'alert-circle', detail: MISSING }
    : {
        checked: !hidden,
        detail: dotted(hidden && 'Hidden', describeBook(book)),
        onPress: () => run(setBookHidden, key, !hidden),
      };
  return (
    <Row title={title} {...shape}>
      {broughtIn ? (
        <RowAction icon="delete-outline" color="muted" label={`Remove ${title}`} onPress={remove} />
      ) : null}
    </Row>
  );
}

/** Every book, bundled or brought in, with a tick for those that lists and searches show. */
export function BooksScreen({ navigation }) {
  const sources = useRecordStore((_, app) => app.library.sources);
  const { hiddenBooks } = useSettings();
  const missing = useMissingBooks();
  const own = sources.filter(({ broughtIn }) => broughtIn);
  const rows = (books) => (
    <Well>
      {books.map((book) => (
        <BookRow
          key={book.key}
          book={book}
          hidden={hiddenBooks.includes(book.key)}
          missing={missing.some(({ id }) => id === book.key)}
        />
      ))}
    </Well>
  );
  return (
    <Screen
      title="Books"
      footer={
        <Button
          large
          once
          tone="primary"
          icon="import"
          title="Bring in"
          onPress={() => navigation.navigate('BringIn')}
        />
      }
    >
      <Txt color="muted">
        Untick a book to hide it from lists and searches. Your groups keep its monsters.
      </Txt>
      <SectionHeader title="Brought in" />
      {own.length > 0 ? (
        rows(own)
      ) : (
        <Txt kind="small" color="muted">
          A file of more than {BOOK_ABOVE} monsters, spells and items becomes a book.
        </Txt>
      )}
      <SectionHeader title="Bundled" />
      {rows(sources.filter(({ broughtIn }) => !broughtIn))}
    </Screen>
  );
}
