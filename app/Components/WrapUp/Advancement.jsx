import { dotted, grouped } from '../../rules/text';
import { xpOf } from '../../rules/wrapUp/levels';
import { advanced } from '../../rules/wrapUp/rewards';
import { Chip, Chips, NumberField, SectionHeader, Segmented, Toggle, Txt } from '../Kit';

const WAYS = [
  { value: false, title: 'XP' },
  { value: true, title: 'Milestone' },
];

/** What a character has after the award: "7,225 XP · level 6". */
function describe(character, gain, milestones) {
  const after = { ...character, ...gain };
  if (milestones) return after.level ? `Level ${after.level}` : 'No level';
  return dotted(`${grouped(xpOf(after))} XP`, after.level > character.level && `level ${after.level}`);
}

/** XP or a milestone, and who shares in it. */
export function Advancement({ characters, rewards, typedXp, onChange, onShare }) {
  const { milestones, levelUp, xp, xpEach, sharers, errors } = rewards;
  const gainOf = (character) => (sharers.includes(character) ? advanced(character, rewards) : {});
  return (
    <>
      <SectionHeader title="Experience" count={!milestones && `${grouped(xp)} XP in all`} />
      <Segmented
        label="How they advance"
        options={WAYS}
        value={milestones}
        onChange={(to) => onChange({ milestones: to })}
      />
      {milestones ? (
        <Toggle label="Gain a level" value={levelUp} onChange={(to) => onChange({ levelUp: to })} />
      ) : (
        <NumberField
          label="XP each"
          selectTextOnFocus
          value={typedXp ?? String(xpEach)}
          error={errors.xp}
          onChangeText={(text) => onChange({ typedXp: text })}
        />
      )}
      <Chips large>
        {characters.map((character) => (
          <Chip
            key={character.id}
            grow
            text={character.name}
            detail={describe(character, gainOf(character), milestones)}
            selected={sharers.includes(character)}
            onPress={() => onShare(character.id, !sharers.includes(character))}
          />
        ))}
      </Chips>
      {characters.some((character) => gainOf(character).level > character.level) ? (
        <Txt kind="small" color="muted">
          A new level leaves max HP as it is. Change that in the party.
        </Txt>
      ) : null}
    </>
  );
}
