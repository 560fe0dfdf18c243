import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDerived } from '../../hooks/useDerived';
import { RECORD_TYPES } from '../../services/kinds';
import { summariseRecord } from '../../services/records';
import { DifficultyLabel } from './DifficultyLabel';
import { Button, Row } from '../Kit';
import { useRests } from '../Parties/useRests';
import { useRun } from './useRun';

/**
 * A party, group, boss or custom item in a list, with Rest or Run. A tap opens it.
 * `onMenu` is given `{ type, id, name }`, so one function can serve every row.
 */
export const RecordRow = memo(function RecordRow({ type, id, campaignId, onMenu }) {
  const navigation = useNavigation();
  const rests = useRests(id, campaignId);
  const startFight = useRun();
  const summary = useDerived((app) => summariseRecord(app, type, id, campaignId));
  if (!summary) return null;
  const { name, facts, rating, uses, wounded, runnable, drafted } = summary;

  const detail = (
    <>
      {drafted ? 'Has an unfinished edit · ' : null}
      {facts}
      {rating ? ' · ' : null}
      <DifficultyLabel rating={rating} />
      {uses ? ` · ${uses}` : null}
    </>
  );
  const rest = wounded && <Button once title="Rest" label={`Long rest for ${name}`} onPress={rests.long} />;
  const run = runnable && (
    <Button once title="Run" label={`Run ${name}`} onPress={() => startFight(type, id, { campaignId })} />
  );
  const { icon, editor, viewer = editor } = RECORD_TYPES[type];

  return (
    <Row
      icon={icon}
      title={name}
      detail={detail}
      spoken={[name, facts, rating, uses]}
      detailLines={3}
      onPress={() => navigation.navigate(viewer, { id, campaignId })}
      onMenu={onMenu && (() => onMenu({ type, id, name }))}
    >
      {rest || run || null}
    </Row>
  );
});
