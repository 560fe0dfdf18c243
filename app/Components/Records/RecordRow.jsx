import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDerived } from '../../hooks/useDerived';
import { dotted } from '../../rules/text';
import { RECORD_TYPES } from '../../services/kinds';
import { summariseRecord } from '../../services/records';
import { DifficultyLabel } from './DifficultyLabel';
import { Button, Row } from '../Kit';
import { useRests } from '../Parties/useRests';
import { useRun } from './useRun';

/**
 * A party, group, boss or custom item in a list, with Rest or Run unless it is given children. A tap opens it.
 * `onMenu` is given `{ type, id, name }`, so one function can serve every row.
 */
export const RecordRow = memo(function RecordRow({ type, id, campaignId, remark, onMenu, children }) {
  const navigation = useNavigation();
  const rests = useRests(id, campaignId);
  const startFight = useRun();
  const summary = useDerived((app) => summariseRecord(app, type, id, campaignId));
  if (!summary) return null;
  const { name, facts, rating, uses, wounded, runnable, drafted } = summary;

  const words = dotted(drafted && 'Has an unfinished edit', remark, facts, uses);
  const detail = rating ? (
    <>
      <DifficultyLabel rating={rating} />
      {` · ${words}`}
    </>
  ) : (
    words
  );
  const rest = wounded && <Button once title="Rest" label={`Long rest for ${name}`} onPress={rests.long} />;
  const run = runnable && (
    <Button once title="Run" label={`Run ${name}`} onPress={() => startFight(type, id, { campaignId })} />
  );
  const { icon, viewer } = RECORD_TYPES[type];

  return (
    <Row
      icon={icon}
      title={name}
      detail={detail}
      spoken={[name, rating, words]}
      onPress={() => navigation.navigate(viewer, { id, campaignId })}
      onMenu={onMenu && (() => onMenu({ type, id, name }))}
    >
      {children || rest || run || null}
    </Row>
  );
});
