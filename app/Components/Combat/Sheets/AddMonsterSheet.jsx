import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useApp } from '../../../hooks/useApp';
import { useDerived } from '../../../hooks/useDerived';
import { whyNoRoom } from '../../../rules/combat/roster';
import { initiative as initiativeSchema } from '../../../rules/kinds/combatant';
import { LIMITS } from '../../../rules/limits';
import { check } from '../../../rules/records/fields';
import { readInteger } from '../../../rules/text';
import { groupsOf } from '../../../services/campaigns/groupOrder';
import { monsterChoice, resolveEntry } from '../../../services/editions';
import { RECENT_MONSTERS } from '../../../services/fights/recruiting';
import { MonsterBrowser } from '../../Bestiary/MonsterBrowser';
import { Button, Chip, Chips, FieldError, Inline, NumberField, Sheet, Stepper, Txt } from '../../Kit';

/** The rest of a campaign's groups are behind "Add a group". */
const NEXT_GROUPS = 3;

function Shortcuts({ title, chips }) {
  if (!chips.length) return null;
  return (
    <Chips>
      <Txt kind="small" color="muted">
        {title}
      </Txt>
      {chips.map(({ id, ...chip }) => (
        <Chip key={id} icon="plus" {...chip} />
      ))}
    </Chips>
  );
}

function shortcutsOf(app, edition, campaignId) {
  const { records } = app;
  const recent = (records.device(RECENT_MONSTERS) ?? []).map((id) =>
    resolveEntry(app, 'monster', id, edition),
  );
  const groups = campaignId ? groupsOf(app, campaignId) : [];
  return {
    recent: [...new Set(recent.filter(Boolean))],
    groups: groups.filter(({ link }) => !link.played).slice(0, NEXT_GROUPS),
  };
}

/** Each tap on a monster adds one to the basket. Resolves to `{ sources, initiative }`. */
export function AddMonsterSheet({ edition, campaignId, begun, present, close }) {
  const app = useApp();
  const [basket, setBasket] = useState([]);
  const { recent, groups } = useDerived((app) => shortcutsOf(app, edition, campaignId));
  const [ally, setAlly] = useState(false);
  const [typed, setTyped] = useState('');
  const { value: initiative, errors } = check(initiativeSchema, readInteger(typed));
  const total = basket.reduce((sum, entry) => sum + entry.qty, 0);
  const crowded = whyNoRoom(present, total);

  const change = (row, by) =>
    setBasket((entries) => {
      const all = entries.some((entry) => entry.row === row) ? entries : [{ row, qty: 0 }, ...entries];
      return all
        .map((entry) => (entry.row === row ? { row, qty: Math.min(LIMITS.quantity, entry.qty + by) } : entry))
        .filter((entry) => entry.qty > 0);
    });
  const pick = (row) => change(row, 1);

  const shortcuts = (
    <>
      <Shortcuts
        title="Recent"
        chips={recent.map((row) => ({
          id: row.id,
          text: row.name,
          label: `Recent: ${row.name}`,
          onPress: () => pick(row),
        }))}
      />
      <Shortcuts
        title="Up next"
        chips={groups.map(({ id, name }) => ({
          id,
          text: name,
          label: `Group: ${name}`,
          once: true,
          onPress: () => close({ sources: { groupId: id, ally } }),
        }))}
      />
    </>
  );

  const add = () =>
    close({
      sources: {
        monsters: basket.map(({ row, qty }) => ({ ...monsterChoice(app, row, edition), qty })),
        ally,
      },
      initiative,
    });

  const footer = total > 0 && (
    <>
      <ScrollView style={styles.basket} keyboardShouldPersistTaps="handled">
        {basket.map(({ row, qty }) => (
          <Inline key={row.id}>
            <Txt kind="name" lines={1} style={styles.grow}>
              {row.name}
            </Txt>
            <Stepper
              label={row.name}
              value={qty}
              max={LIMITS.quantity}
              onChange={(to) => change(row, to - qty)}
            />
          </Inline>
        ))}
      </ScrollView>
      <FieldError error={crowded ?? (/\d/.test(typed) && errors?.[''])} />
      <Inline>
        <NumberField
          grow
          signed
          name="Initiative"
          placeholder={`Initiative: ${begun ? (ally ? 'next' : 'roll') : 'later'}`}
          value={typed}
          onChangeText={setTyped}
        />
        <Button
          large
          once
          tone="primary"
          title={`Add ${total}`}
          disabled={Boolean(errors ?? crowded)}
          style={styles.add}
          onPress={add}
        />
      </Inline>
    </>
  );

  return (
    <Sheet
      tall
      scroll={false}
      title="Add monster"
      actions={<Chip text="As allies" selected={ally} onPress={() => setAlly(!ally)} />}
      close={close}
      footer={footer}
    >
      <MonsterBrowser edition={edition} onPick={pick} once={false} idleHeader={shortcuts} autoFocus />
    </Sheet>
  );
}

const styles = StyleSheet.create({ basket: { maxHeight: 110 }, grow: { flex: 1 }, add: { minWidth: 110 } });
