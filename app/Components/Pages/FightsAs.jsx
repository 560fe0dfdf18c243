import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApp } from '../../hooks/useApp';
import { useRecordStore } from '../../hooks/useRecords';
import { logAs } from '../../services/errors';
import { statBlockOf } from '../../services/notes/pages';
import { Button, Row } from '../Kit';
import { useRun } from '../Records/useRun';

/** The stat block of a stored page, with Run. */
export function FightsAs({ record }) {
  const { records } = useApp();
  const navigation = useNavigation();
  const run = useRun();
  const { id, campaignId, bossId, name } = record;
  const row = useRecordStore((_, app) => statBlockOf(app, record));
  useEffect(
    () => void records.loadWhole('bosses', [bossId]).catch(logAs('loading a boss')),
    [records, bossId],
  );
  if (!row) return bossId ? null : <Row icon="sword" title="Its stat block is not in this phone’s library" />;
  return (
    <Row
      once
      icon="sword"
      title={`Fights as ${row.name}`}
      detail={row.cr && `CR ${row.cr}`}
      onPress={() => navigation.navigate('StatBlock', { id: row.id, edition: row.edition, campaignId })}
    >
      <Button once title="Run" label={`Run ${name}`} onPress={() => run('page', id, { campaignId })} />
    </Row>
  );
}
