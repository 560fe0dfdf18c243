import { useState } from 'react';
import { View } from 'react-native';
import { armourClass } from '../../../rules/combat/effects/rules';
import { findIn } from '../../../rules/combat/fight';
import { bestSave } from '../../../rules/resolve/rolls';
import { saveAbilitiesOf, targetGroups, toggleGroup } from '../../../rules/resolve/targeting';
import { capitalised, signed } from '../../../rules/text';
import { Chip, Chips } from '../../Kit';

/** What decides whether it works on them: their save, their AC, or for healing their HP. */
function detailOf({ members }, plan, creatureOf) {
  const abilities = saveAbilitiesOf(plan);
  if (abilities) {
    const { ability, bonus } = bestSave(members[0], creatureOf(members[0]), abilities);
    return bonus === null ? 'they roll' : `${capitalised(ability)} ${signed(bonus)}`;
  }
  if (!plan.swings.some(({ action }) => action.steps[0].kind === 'attack')) {
    return `${members.reduce((sum, { hp }) => sum + hp, 0)} HP`;
  }
  const acs = members.map(armourClass);
  if (acs.includes(0)) return 'no AC';
  return `AC ${[...new Set([Math.min(...acs), Math.max(...acs)])].join('–')}`;
}

/** A chip's place follows from its name alone, so that none moves under the thumb as the counts change. */
function placeFor(name) {
  const width = Math.min(170, 48 + 7 * Math.max(4, name.length));
  return { flexDirection: 'row', flexGrow: 1, flexBasis: width, maxWidth: width * 1.25 };
}

/** The other side first. Everyone else, and a mob's members singly, are behind one more tap. */
export function TargetChips({ proposal, actorId }) {
  const { fight, creatureOf, decisions, decide, result } = proposal;
  const { plan, lines } = result;
  const [isWhole, setIsWhole] = useState(false);
  const { first, rest } = targetGroups(fight, findIn(fight, actorId), plan);
  const isChosen = ({ id }) => decisions.targets.includes(id);
  const isCovered = (member) => first.some(({ members }) => members.includes(member));
  const shown = [
    ...first,
    ...rest.filter(
      ({ members }) =>
        isWhole || first.length === 0 || members.every((each) => isChosen(each) && !isCovered(each)),
    ),
  ];

  function markOf({ members }) {
    const attacks = lines.filter(
      ({ swing, target }) => swing.aim === 'one' && members.some(({ id }) => id === target?.id),
    );
    const count =
      members.length > 1 ? members.filter(isChosen).length : plan.swings.length > 1 && attacks.length;
    return count ? `×${count}` : undefined;
  }

  return (
    <Chips large>
      {shown.map((group) => {
        const selected = group.key === 'party' ? group.members.every(isChosen) : group.members.some(isChosen);
        return (
          <View key={group.key} style={placeFor(group.name)}>
            <Chip
              grow
              text={group.name}
              label={`Target ${group.name}`}
              mark={selected ? markOf(group) : group.key.startsWith('mob ') && `×${group.members.length}`}
              detail={detailOf(group, plan, creatureOf)}
              selected={selected}
              onPress={() => decide({ targets: toggleGroup(decisions.targets, group, plan) })}
            />
          </View>
        );
      })}
      {shown.length < first.length + rest.length ? (
        <Chip large icon="dots-horizontal" label="More targets" onPress={() => setIsWhole(true)} />
      ) : null}
    </Chips>
  );
}
