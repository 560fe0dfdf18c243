import { aboutOf } from '../../rules/notes/names/directory';
import { gistOf } from '../../rules/notes/reading';
import { byName } from '../../rules/text';
import { Row } from '../Kit';
import { SearchSheet } from '../Records/SearchSheet';
import { PAGE_LOOKS } from '../../services/kinds/pageLooks';

/** Resolves to another page of the same sort. */
export function MergeSheet({ page, directory, close }) {
  const { noun, icon } = PAGE_LOOKS[page.field];
  const rows = byName(directory.pages.filter((other) => other !== page && other.field === page.field)).map(
    (other) => ({ id: other.id, title: other.name, detail: gistOf(aboutOf(directory, other)) }),
  );
  return (
    <SearchSheet
      compact
      title={`Merge into ${page.name}`}
      subtitle="Its name, lines and secret join this page. No note changes."
      rows={rows}
      drawRow={(row) => <Row once title={row.title} detail={row.detail} onPress={() => close(row)} />}
      empty={{ icon, title: `There is no other ${noun}` }}
      close={close}
    />
  );
}
