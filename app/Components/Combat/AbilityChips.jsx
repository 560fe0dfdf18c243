import { ABILITIES } from '../../rules/abilities';
import { capitalised } from '../../rules/text';
import { Chip } from '../Kit';

/** A chip for each ability's saving throw, to go inside `Chips`. */
export function AbilityChips({ value, onChoose }) {
  return ABILITIES.map((ability) => (
    <Chip
      key={ability}
      text={capitalised(ability)}
      label={`${capitalised(ability)} save`}
      selected={ability === value}
      onPress={() => onChoose(ability)}
    />
  ));
}
