import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { useDerived } from '../../hooks/useDerived';
import { withOneFewer } from '../../rules/group';
import { reportError } from '../../services/errors';
import { assessGroup, withCreature } from '../../services/groups';
import { MonsterBrowser } from '../Bestiary/MonsterBrowser';
import { Badge, Button, Chip, Chips, Inline, Notice, Sheet, Stack } from '../Kit';
import { DifficultyLine } from './DifficultyLine';

/**
 * The bestiary, where each tap adds one to a group and the difficulty follows. `lines` are its `entries` and `bosses`
 * at first, and each change goes to `onChange` at once. `against` is what `assessGroup` takes.
 */
export function GroupPicker({ lines: atFirst, against, onChange, close }) {
  const app = useApp();
  const [lines, setLines] = useState(atFirst);
  const [failure, setFailure] = useState(null);
  const assessment = useDerived(() => assessGroup(app, lines, against));
  const { edition, members } = assessment;

  function change(fields) {
    setLines({ ...lines, ...fields });
    setFailure(null);
    onChange(fields);
  }

  function add(row) {
    try {
      change(withCreature(app, lines, row, edition));
    } catch (error) {
      setFailure(reportError(error, 'adding to a group'));
    }
  }

  function countOf(row) {
    const count = members.reduce((sum, { id, qty }) => sum + (id === row.id ? qty : 0), 0);
    return count ? <Badge text={`×${count}`} /> : null;
  }

  const chips = (list, listed) =>
    listed.map(({ name, qty }, at) => (
      <Chip
        key={`${list} ${at}`}
        icon="minus-circle-outline"
        iconColor="link"
        text={name}
        mark={`×${qty}`}
        label={`One ${name} fewer`}
        spoken={[`${name} ×${qty}`, 'one fewer']}
        onPress={() => change({ [list]: withOneFewer(lines[list], at) })}
      />
    ));

  const footer = (
    <>
      <Notice danger text={failure} />
      {members.length ? (
        <ScrollView style={styles.chosen} keyboardShouldPersistTaps="handled">
          <Chips>
            {chips('bosses', assessment.bosses)}
            {chips('entries', assessment.monsters)}
          </Chips>
        </ScrollView>
      ) : null}
      <Inline>
        <Stack grow>
          <DifficultyLine assessment={assessment} />
        </Stack>
        <Button large once tone="primary" title="Done" onPress={close} />
      </Inline>
    </>
  );

  return (
    <Sheet tall scroll={false} title="Add monsters" close={close} footer={footer}>
      <MonsterBrowser edition={edition} once={false} onPick={add} renderAction={countOf} autoFocus />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chosen: { maxHeight: 110 } });
