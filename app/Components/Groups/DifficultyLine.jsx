import { grouped } from '../../rules/text';
import { DISPLAY_GROWTH } from '../../theme/metrics';
import { Inline, LiveView, Stack, Txt } from '../Kit';
import { DifficultyLabel } from '../Records/DifficultyLabel';

/** A group's total XP and its rating. It is spoken when either changes. */
export function DifficultyLine({ assessment: { xp, difficulty } }) {
  const total = `Total ${grouped(xp)} XP`;
  return (
    <LiveView quietAtFirst says={[total, difficulty?.rating].filter(Boolean).join(', ')}>
      <Inline>
        <Stack grow>
          <Txt kind="heading" maxFontSizeMultiplier={DISPLAY_GROWTH}>
            {total}
          </Txt>
        </Stack>
        <DifficultyLabel kind="heading" rating={difficulty?.rating} />
      </Inline>
    </LiveView>
  );
}
