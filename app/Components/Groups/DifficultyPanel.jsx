import { capitalised, dotted, grouped } from '../../rules/text';
import { Button, Frame, Inline, Txt } from '../Kit';
import { DifficultyLine } from './DifficultyLine';

const hasLevels = ({ levels }) => levels.length > 0 && levels.every(Boolean);

function explanation(assessment, party) {
  const { difficulty, edition, members } = assessment;
  if (!party) return 'Choose a party to see how hard this is.';
  if (!hasLevels(assessment))
    return `Every character in ${party.name} needs a level before this can be rated.`;
  if (!difficulty) return `Add foes to see how hard this is for ${party.name}.`;
  const { multiplier, adjustedXp, marks } = difficulty;
  const adjusted = multiplier === 1 ? '' : ` Counts as ${grouped(adjustedXp)} XP (× ${multiplier}).`;
  const allies = members.some(({ ally }) => ally) ? ' Allies are not counted.' : '';
  const scale = dotted(...marks.map((mark) => `${capitalised(mark.rating)}\u00a0${grouped(mark.xp)}`));
  return `For ${party.name}, by the ${edition} rules.${adjusted}${allies}\n${scale}`;
}

/** A group's total XP, and its difficulty for a party or what is needed to tell it. */
export function DifficultyPanel({ assessment, party, onChooseParty, onEnterLevels, onSuggest }) {
  return (
    <Frame padded>
      <DifficultyLine assessment={assessment} />
      <Txt kind="small" color="muted">
        {explanation(assessment, party)}
      </Txt>
      <Inline wrap>
        {hasLevels(assessment) ? <Button once icon="auto-fix" title="Suggest" onPress={onSuggest} /> : null}
        {party && !hasLevels(assessment) ? <Button title="Enter levels" onPress={onEnterLevels} /> : null}
        <Button title={party ? 'Change party' : 'Choose a party'} onPress={onChooseParty} />
      </Inline>
    </Frame>
  );
}
