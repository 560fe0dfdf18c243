import { StyleSheet } from 'react-native';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFight } from '../../../hooks/useFight';
import { useRecordStore } from '../../../hooks/useRecords';
import { waveName } from '../../../rules/combat/waves';
import { opening } from '../../../rules/search/excerpt';
import { dotted } from '../../../rules/text';
import { TOUCH } from '../../../theme/metrics';
import { Button, Frame, Icon, Row, SectionHeader, Sheet, Tap, Txt, Well } from '../../Kit';
import { useWaves } from './useWaves';

const useWaiting = () => useFight(({ encounter }) => encounter.waves) ?? [];

/** Those of every group in the open fight, as the groups now have them. */
function useTactics() {
  const groupIds = useFight(({ encounter }) => encounter.groupIds) ?? [];
  return useRecordStore((records) =>
    groupIds
      .map((id) => records.get('groups', id)?.tactics.trim())
      .filter(Boolean)
      .join('\n\n'),
  );
}

function TacticsSheet({ close }) {
  const tactics = useTactics();
  const waves = useWaiting();
  const { bringIn } = useWaves();
  function bringInNow(wave) {
    close();
    bringIn([wave]);
  }
  return (
    <Sheet title="Tactics" close={close}>
      {tactics ? <Txt>{tactics}</Txt> : null}
      {waves.length ? (
        <>
          <SectionHeader title="Still to come" />
          <Well>
            {waves.map((wave) => (
              <Row
                key={wave.id}
                title={waveName(wave)}
                detail={dotted(`Round ${wave.round}`, wave.ally && 'ally')}
              >
                <Button
                  once
                  title="Now"
                  label={`Bring in ${waveName(wave)} now`}
                  onPress={() => bringInNow(wave)}
                />
              </Row>
            ))}
          </Well>
        </>
      ) : null}
    </Sheet>
  );
}

/** The start of the fight's tactics, or its next wave, which opens on the rest. Nothing if it has neither. */
export function TacticsLine() {
  const { open } = useFeedback();
  const tactics = useTactics();
  const [next] = useWaiting();
  const text = opening(tactics) || (next && `Round ${next.round}: ${waveName(next)}`);
  if (!text) return null;
  return (
    <Frame tone="wood">
      <Tap
        label="Tactics"
        spoken={['Tactics', text]}
        once
        onPress={() => open(TacticsSheet)}
        style={styles.line}
      >
        <Icon name="chess-knight" size={18} color="gold" />
        <Txt kind="small" lines={2} style={styles.words}>
          {text}
        </Txt>
      </Tap>
    </Frame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH, paddingHorizontal: 10 },
  words: { flex: 1 },
});
