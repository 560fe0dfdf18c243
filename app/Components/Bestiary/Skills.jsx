import { useState } from 'react';
import { readSkills } from '../../rules/statblock/rollable';
import { byName, signed } from '../../rules/text';
import { Chip, Chips } from '../Kit';

/** Skills that roll on a tap: those that the block lists, and on request the rest. */
export function Skills({ block, onRoll }) {
  const [isWhole, setIsWhole] = useState(false);
  const skills = byName(readSkills(block)).filter(({ listed }) => listed || isWhole);
  return (
    <Chips>
      {skills.map(({ name, bonus }) => (
        <Chip
          key={name}
          text={`${name} ${signed(bonus)}`}
          label={`Roll ${name} ${signed(bonus)}`}
          color="link"
          onPress={() => onRoll({ label: name, bonus })}
        />
      ))}
      {isWhole ? null : <Chip text="All skills" onPress={() => setIsWhole(true)} />}
    </Chips>
  );
}
