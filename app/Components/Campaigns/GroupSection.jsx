import { useState } from 'react';
import { grouped } from '../../rules/text';
import { LinkButton } from '../Kit';
import { firstFew, HubSection } from './HubSection';

/** The next fights. The groups that have been played are folded away. */
export function GroupSection({ entries, ...section }) {
  const [unfolded, setUnfolded] = useState(false);
  const waiting = entries.filter(({ link }) => !link.played);
  const played = unfolded ? entries.slice(waiting.length) : [];
  const shown = [...firstFew(waiting), ...firstFew(played)];
  const playedCount = entries.length - waiting.length;
  const fold = playedCount > 0 && (
    <LinkButton
      title={unfolded ? 'Hide played' : `${grouped(playedCount)} played`}
      aria-expanded={unfolded}
      onPress={() => setUnfolded(!unfolded)}
    />
  );
  return (
    <HubSection
      {...section}
      count={waiting.length > 0 && 'up next'}
      shown={shown}
      left={waiting.length + played.length - shown.length}
      hint={playedCount > 0 ? 'Every group has been played.' : undefined}
      link={fold}
    />
  );
}
