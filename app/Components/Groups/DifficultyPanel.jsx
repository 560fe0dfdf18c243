import { capitalised, dotted, grouped } from '../../rules/text';
import { Button, Frame, Inline, Stack, Txt } from '../Kit';
import { DifficultyLabel } from '../Records/DifficultyLabel';

function explanation({ difficulty, runnable, edition }, party) {
  if (!party) return 'Choose a party to see how hard this is.';
  if (!runnable) return `Add monsters to see how hard this is for ${party.name}.`;
  if (!difficulty) return `Every character in ${party.name} needs a level before this can be rated.`;
  const { multiplier, adjustedXp, marks } = difficulty;
  const adjusted = multiplier === 1 ? '' : ` Counts as ${grouped(adjustedXp)} XP (× ${multiplier}).`;
  const scale = dotted(...marks.map((mark) => `${capitalised(mark.rating)}\u00a0${grouped(mark.xp)}`));
  return `For ${party.name}, by the ${edition} rules.${adjusted}\n${scale}`;
}

/** A group's total XP, and its difficulty for a party or what is needed to tell it. */
export function DifficultyPanel({ assessment, party, onChooseParty, onEnterLevels }) {
  const { xp, difficulty, runnable } = assessment;
  return (
    <Frame padded>
      <Inline>
        <Stack grow>
          <Txt kind="heading">{`Total ${grouped(xp)} XP`}</Txt>
        </Stack>
        <DifficultyLabel kind="heading" rating={difficulty?.rating} />
      </Inline>
      <Txt kind="small" color="muted">
        {explanation(assessment, party)}
      </Txt>
      <Inline wrap>
        {party && runnable && !difficulty ? <Button title="Enter levels" onPress={onEnterLevels} /> : null}
        <Button title={party ? 'Change party' : 'Choose a party'} onPress={onChooseParty} />
      </Inline>
    </Frame>
  );
}
