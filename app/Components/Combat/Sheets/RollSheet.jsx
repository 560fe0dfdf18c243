import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApp } from '../../../hooks/useApp';
import { critOffer, readThrow, throwDice } from '../../../rules/combat/rolls';
import { formatDice } from '../../../rules/dice';
import { dotted, signed } from '../../../rules/text';
import { Button, Frame, Inline, LiveView, Notice, Segmented, Sheet, Toggle, Txt } from '../../Kit';

const MODES = [
  { value: 'disadvantage', title: 'Disadvantage' },
  { value: 'normal', title: 'Normal' },
  { value: 'advantage', title: 'Advantage' },
];

function Result({ total, caption, working, testID }) {
  return (
    <Frame tone="dim" padded style={styles.result}>
      <LiveView accessible says={`${total} ${caption}`} style={styles.centred}>
        <Txt kind="dice" color="gold" testID={testID}>
          {String(total).replace('-', '−')}
        </Txt>
        <Txt kind="label" center>
          {caption}
        </Txt>
        <Txt kind="tiny" color="muted" center lines={4}>
          {working}
        </Txt>
      </LiveView>
    </Frame>
  );
}

const workingOf = ({ rolls, bonus, amount, type }) =>
  `${[rolls.join(' + '), bonus && rolls.length ? signed(bonus) : ''].join(' ').trim() || amount} ${type ?? ''}`.trim();

/**
 * An attack, a save or plain dice, rolled as it opens.
 * Resolves to `{ parts, critical }` for the keypad, with the crit `table` to open first if one was chosen.
 */
export function RollSheet({ name, toHit, attack, spell, damage, extras = [], close }) {
  const { die } = useApp();
  const [thrown, setThrown] = useState(() => throwDice({ damage, extras }, die));
  const [throws, setThrows] = useState(1);
  const [mode, setMode] = useState('normal');
  const [chosen, setChosen] = useState([]);
  const { d20, critical, parts } = readThrow(thrown, { toHit, attack, mode, chosen });
  const total = parts.reduce((sum, part) => sum + part.amount, 0);
  const types = [...new Set(parts.map((part) => part.type).filter(Boolean))];
  const offer = critOffer({ natural: d20?.natural, attack, spell });
  const handed = { critical, parts: parts.map(({ amount, type }) => ({ amount, type })) };

  function rollAgain() {
    setThrown(throwDice({ damage, extras }, die));
    setThrows(throws + 1);
  }

  const footer = (
    <Inline>
      <Button
        large
        icon="dice-d20"
        label="Roll again"
        title={parts.length ? '' : 'Roll again'}
        grow={!parts.length}
        onPress={rollAgain}
      />
      {parts.length ? (
        <Button
          large
          grow
          once
          tone="primary"
          title={`Apply ${total}`}
          label="Apply to a target"
          spoken={[`Apply ${total} to a target`]}
          disabled={!total}
          onPress={() => close(handed)}
        />
      ) : null}
    </Inline>
  );

  return (
    <Sheet title={name} close={close} footer={footer}>
      {/* The key has a new roll spoken even when it comes to the same total. */}
      <Inline key={throws} style={styles.results}>
        {d20 ? (
          <Result
            testID="d20-total"
            total={d20.total}
            caption={attack ? 'to hit' : 'save'}
            working={`d20: ${d20.rolls.join(' and ')}, ${signed(toHit)}`}
          />
        ) : null}
        {parts.length ? (
          <Result
            testID="dice-total"
            total={total}
            caption={types.join(' and ') || 'total'}
            working={parts.map(workingOf).join('\n')}
          />
        ) : null}
      </Inline>
      {offer ? (
        <Notice
          text={offer.text}
          actions={[
            {
              title: offer.title,
              once: true,
              onPress: () => close({ table: offer.table, ...(critical && total && handed) }),
            },
          ]}
        />
      ) : null}
      {extras.map((extra, at) => (
        <Toggle
          key={at}
          label={extra.label}
          detail={dotted(
            `${extra.replaces ? '' : '+ '}${formatDice(extra.dice)}`,
            extra.type,
            extra.replaces && 'instead',
          )}
          value={chosen.includes(at)}
          onChange={(on) => setChosen(on ? [...chosen, at] : chosen.filter((each) => each !== at))}
        />
      ))}
      {d20 ? <Segmented label="Roll with" options={MODES} value={mode} onChange={setMode} /> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { alignItems: 'stretch' },
  result: { flex: 1 },
  centred: { alignItems: 'center' },
});
