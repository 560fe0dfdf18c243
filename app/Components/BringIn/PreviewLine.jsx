import { useFeedback } from '../../hooks/useFeedback';
import { describeRow, needsName } from '../../rules/bringIn/adding/preview';
import { grouped } from '../../rules/text';
import { Prompt, Row, RowAction, SectionHeader } from '../Kit';

/** A doubt is of no use cut short. */
const EVERY_LINE = 0;

function PlanRow({ row, name, taken, store }) {
  const { open } = useFeedback();
  const askName = () =>
    open(Prompt, {
      title: 'Name this monster',
      label: 'Monster name',
      autoCapitalize: 'words',
      initial: name === row.name ? '' : name,
      submit: (typed) => store.name(row, typed),
    });
  const tick = row.canTake && { checked: taken, onPress: () => store.tick([row], !taken) };
  return (
    <Row title={name} detail={describeRow(row)} detailLines={EVERY_LINE} {...tick}>
      {needsName(row) ? <RowAction icon="pencil" label="Name this monster" onPress={askName} /> : null}
    </Row>
  );
}

/** One of `previewLines`. */
export function PreviewLine({ line: { heading, count, row, title, detail }, names, taken, store }) {
  if (heading) return <SectionHeader title={heading} count={grouped(count)} />;
  if (!row) return <Row title={title} detail={detail} detailLines={EVERY_LINE} />;
  return <PlanRow row={row} name={names.get(row.id) ?? row.name} taken={taken.has(row)} store={store} />;
}
