import { View } from 'react-native';
import { foeLines } from '../../rules/combat/summary';
import { countedAs } from '../../rules/plural';
import { counted, dotted, grouped } from '../../rules/text';
import { isOvercome } from '../../rules/wrapUp/rewards';
import { Row, SectionHeader, Txt, Well } from '../Kit';

const FATES = { defeated: 'Defeated', standing: 'Still standing', left: 'Left the fight' };

/** One fight's foes, each kind with a tick for whether it was overcome. */
export function Foes({ fight, summary: { name, rounds, fallen }, choices, onTick }) {
  const lines = foeLines(fight);
  return (
    <View>
      <SectionHeader title={name} count={counted(rounds, 'round')} />
      <Well>
        {lines.map((line) => (
          <Row
            key={line.key}
            title={countedAs(line.qty, line.name)}
            label={`${countedAs(line.qty, line.name)}, ${FATES[line.fate].toLowerCase()}`}
            detail={dotted(FATES[line.fate], `${grouped(line.xp * line.qty)}\u00a0XP`)}
            spoken={[countedAs(line.qty, line.name), FATES[line.fate], `${grouped(line.xp * line.qty)} XP`]}
            checked={isOvercome(choices, line)}
            onPress={() => onTick(line.key, !isOvercome(choices, line))}
          />
        ))}
      </Well>
      {lines.length ? null : <Txt color="muted">It had no foes.</Txt>}
      {fallen.length ? <Txt color="danger">{`Fallen: ${fallen.join(', ')}`}</Txt> : null}
    </View>
  );
}
