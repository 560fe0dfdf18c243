import { useState } from 'react';
import { toggledIn } from '../../rules/lists';
import { Button, Chip, Chips, LinkButton, Segmented, Sheet } from '../Kit';

const DIRECTIONS = [
  { value: false, title: 'Ascending' },
  { value: true, title: 'Descending' },
];

/** A sheet's own copy of a choice. The list behind follows at once, so closing the sheet loses nothing. */
function useChoice(initial, onChange) {
  const [choice, setChoice] = useState(initial);
  const choose = (next) => {
    setChoice(next);
    onChange(next);
  };
  return [choice, choose];
}

const Done = ({ close }) => <Button large once tone="primary" title="Show results" onPress={close} />;

export function SortSheet({ orders, initial, onChange, close }) {
  const [sort, choose] = useChoice(initial, onChange);
  return (
    <Sheet title="Sort by" close={close} footer={<Done close={close} />}>
      <Chips>
        {orders.map(({ key, title }) => (
          <Chip
            key={key}
            role="radio"
            text={title}
            selected={key === sort.key}
            onPress={() => choose({ ...sort, key })}
          />
        ))}
      </Chips>
      <Segmented
        label="Direction"
        options={DIRECTIONS}
        value={sort.descending}
        onChange={(descending) => choose({ ...sort, descending })}
      />
    </Sheet>
  );
}

export function FilterSheet({ facet, values, initial, onChange, close }) {
  const [chosen, choose] = useChoice(initial, onChange);
  const flip = (value) => choose(toggledIn(chosen, value));
  return (
    <Sheet
      title={facet.title}
      close={close}
      actions={chosen.length ? <LinkButton title="Clear" onPress={() => choose([])} /> : null}
      footer={<Done close={close} />}
    >
      <Chips>
        {values.map((value) => (
          <Chip
            key={value}
            text={facet.labelOf?.(value) ?? value}
            selected={chosen.includes(value)}
            onPress={() => flip(value)}
          />
        ))}
      </Chips>
    </Sheet>
  );
}
