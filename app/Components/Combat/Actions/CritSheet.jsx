import { useState } from 'react';
import { useApp } from '../../../hooks/useApp';
import { CRIT_TABLES, PERCENTILE_SIDES, findCritRow, parsePercentile } from '../../../rules/dice/critTables';
import { Button, Field, Sheet } from '../../Kit';
import { CritRow } from '../../Tools/CritRow';

/** A roll on a crit table, over the action that earned it. */
export function CritSheet({ table, close }) {
  const { die } = useApp();
  const rollOne = () => String(die(PERCENTILE_SIDES));
  const [text, setText] = useState(rollOne);
  const roll = parsePercentile(text);
  const { name, when } = CRIT_TABLES.find(({ id }) => id === table);
  const footer = <Button large icon="dice-d10" title="Roll again" onPress={() => setText(rollOne())} />;
  return (
    <Sheet title={name} subtitle={when} close={close} footer={footer}>
      {roll ? <CritRow row={findCritRow(table, roll)} rolled /> : null}
      <Field
        label="d100"
        value={text}
        onChangeText={setText}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
      />
    </Sheet>
  );
}
