import { useFeedback } from '../../hooks/useFeedback';
import { facetValues } from '../../rules/browse/entries';
import { Chip } from '../Kit';
import { FilterSheet, SortSheet } from './sheets';

const NAME = { key: 'name', title: 'Name' };

/** One chip for the order, if any facet sorts, and one for each filter. */
export function FilterChips({ entries, facets, sort, onSort, chosen, onChoose }) {
  const { open } = useFeedback();
  const orders = [NAME, ...facets.filter((facet) => facet.sortKey)];
  const order = orders.find(({ key }) => key === sort.key).title;

  const pick = (facet) =>
    open(FilterSheet, {
      facet,
      values: facetValues(entries, facet),
      initial: chosen[facet.key] ?? [],
      onChange: (values) => onChoose((others) => ({ ...others, [facet.key]: values })),
    });

  return (
    <>
      {orders.length > 1 ? (
        <Chip
          icon={sort.descending ? 'sort-descending' : 'sort-ascending'}
          iconColor="gold"
          text={`Sort: ${order}`}
          label={`Sort: ${order}, ${sort.descending ? 'descending' : 'ascending'}`}
          onPress={() => open(SortSheet, { orders, initial: sort, onChange: onSort })}
        />
      ) : null}
      {facets.map((facet) => {
        const count = chosen[facet.key]?.length;
        return (
          <Chip
            key={facet.key}
            role="button"
            aria-checked={undefined}
            selected={count > 0}
            text={count ? `${facet.title} · ${count}` : facet.title}
            label={`Filter by ${facet.title}${count ? `, ${count} chosen` : ''}`}
            onPress={() => pick(facet)}
          />
        );
      })}
    </>
  );
}
