import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSingleton, useStore } from '../../hooks/useApp';
import { useBack } from '../../hooks/useBack';
import { createProgressStore } from '../../store/progressStore';
import { colors } from '../../theme/palette';
import { Button, Frame, Txt } from '../Kit';

const SHOW_AFTER_MS = 150;
const stay = () => {};

function Wait({ title, percent, cancel }) {
  const [shown, setShown] = useState(false);
  useBack(cancel ?? stay);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    // A phone drops a view that draws nothing, and taps would then pass through it.
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.cover, shown && styles.dimmed]}>
      {shown ? (
        <Frame style={styles.card}>
          <View style={styles.progress} role="progressbar" aria-label={title} aria-valuenow={percent}>
            <Txt kind="heading" center>
              {title}
            </Txt>
            {percent === undefined ? (
              <ActivityIndicator color={colors.gold} aria-hidden />
            ) : (
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${percent}%` }]} />
              </View>
            )}
          </View>
          {cancel ? <Button title="Cancel" onPress={cancel} /> : null}
        </Frame>
      ) : null}
    </View>
  );
}

/** Covers the app while a backup job, Bring in or a deletion runs, so nothing changes under it. A quick job shows nothing. */
export function BackupProgress() {
  const job = useStore(useSingleton(createProgressStore));
  return job ? <Wait {...job} /> : null;
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', padding: 20 },
  dimmed: { backgroundColor: colors.scrim },
  card: { width: '100%', maxWidth: 340, padding: 20, gap: 14 },
  progress: { gap: 14 },
  track: { height: 20, borderRadius: 10, overflow: 'hidden', backgroundColor: colors.well },
  bar: { height: '100%', backgroundColor: colors.gold },
});
