import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDerived } from '../../hooks/useDerived';
import { useFeedback } from '../../hooks/useFeedback';
import { useFightLauncher } from '../../hooks/useFightLauncher';
import { longRest } from '../../services/parties';
import { summarise } from '../../services/sharedSummaries';
import { DifficultyLabel } from '../Groups/DifficultyLabel';
import { Button, Row } from '../Kit';
import { SHARED_TYPES } from './sharedTypes';

const TONES = { party: 'ally', group: 'foe', boss: 'foe', item: 'wood' };

/**
 * A party, group, boss or custom item in a list, with Rest or Run. A tap opens it.
 * `onMenu` is given `{ type, id, name }`, so one function can serve every row.
 */
export const SharedRow = memo(function SharedRow({ type, id, campaignId, onMenu }) {
  const navigation = useNavigation();
  const { runUndoable } = useFeedback();
  const { start } = useFightLauncher();
  const summary = useDerived((app) => summarise(app, type, id, campaignId));
  if (!summary) return null;
  const { name, facts, rating, uses, wounded, runnable } = summary;

  const detail = (
    <>
      {facts}
      {rating ? ' · ' : null}
      <DifficultyLabel rating={rating} />
      {uses ? ` · ${uses}` : null}
    </>
  );
  const rest = wounded && (
    <Button
      once
      title="Rest"
      label={`Long rest for ${name}`}
      onPress={() => runUndoable(`${name} is rested`, longRest, id)}
    />
  );
  const run = runnable && (
    <Button
      once
      tone="primary"
      icon="sword-cross"
      title="Run"
      label={`Run ${name}`}
      onPress={() => start({ campaignId, [`${type}Id`]: id })}
    />
  );
  const route = type === 'item' ? 'ItemDetail' : SHARED_TYPES[type].editor;

  return (
    <Row
      tone={TONES[type]}
      title={name}
      detail={detail}
      detailLines={4}
      onPress={() => navigation.navigate(route, { id, campaignId })}
      onMenu={onMenu && (() => onMenu({ type, id, name }))}
    >
      {rest || run || null}
    </Row>
  );
});
