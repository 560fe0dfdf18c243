import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { arrivesLater } from '../../rules/group';
import { LIMITS } from '../../rules/limits';
import { dotted, grouped } from '../../rules/text';
import { Field, Inline, LinkButton, Row, Segmented, Stack, Stepper, Txt } from '../Kit';

const SIDES = [
  { value: false, title: 'Enemy' },
  { value: true, title: 'Ally' },
];

function describe(member, groupEdition) {
  const { id, name, kind, cr, xp, qty, ally, round, missing, deleted, edition } = member;
  if (missing) return `Left out of XP and fights${deleted ? '' : `: ${id}`}`;
  return dotted(
    kind !== name && kind,
    cr ? `CR\u00a0${cr}` : 'No CR yet',
    ally ? 'ally' : `${grouped(xp * qty)}\u00a0XP`,
    arrivesLater(member) && `round\u00a0${round}`,
    edition !== groupEdition && edition,
  );
}

function Part({ editor, path, member: { name, kind, ally = false, round = 1 }, onOpen }) {
  const typed = editor.field(`${path}.name`);
  return (
    <Stack style={styles.part}>
      <Field
        label="Name in the fight"
        name={`Name of the ${kind}`}
        placeholder={kind}
        autoCapitalize="words"
        {...typed}
        value={typed.value ?? ''}
      />
      <Segmented
        label={`Side of ${name}`}
        options={SIDES}
        value={ally}
        onChange={(isAlly) => editor.setField(`${path}.ally`, isAlly)}
      />
      <Inline>
        <Stack grow>
          <Txt>Arrives in round</Txt>
        </Stack>
        <Stepper
          label={`rounds until ${name}`}
          value={round}
          min={1}
          max={LIMITS.arrivalRound}
          onChange={(to) => editor.setField(`${path}.round`, to)}
        />
      </Inline>
      <LinkButton once title="Stat block" label={`Stat block of ${name}`} onPress={onOpen} />
    </Stack>
  );
}

/**
 * A group's line at the form's `path`, with its quantity. A tap unfolds its name, side and round.
 * One that cannot be found stays, as a placeholder.
 */
export function MemberRow({ editor, path, member, groupEdition, onOpen, onQuantity }) {
  const [unfolded, setUnfolded] = useState(false);
  const { name, qty, missing } = member;
  return (
    <>
      <Row
        title={name}
        detail={describe(member, groupEdition)}
        icon={missing ? 'help' : unfolded ? 'chevron-up' : 'chevron-down'}
        iconColor={missing ? 'muted' : 'link'}
        aria-expanded={unfolded}
        onPress={missing ? undefined : () => setUnfolded(!unfolded)}
      >
        <Stepper label={name} value={qty} max={LIMITS.quantity} onChange={onQuantity} />
      </Row>
      {unfolded && !missing ? <Part editor={editor} path={path} member={member} onOpen={onOpen} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ part: { paddingBottom: 4 } });
