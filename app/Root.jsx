import { useDeferredValue, useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BackupProgress } from './Components/Backup/BackupProgress';
import { ErrorBoundary, OverlayHost } from './Components/Kit';
import { AppContext } from './hooks/useApp';
import { attempt } from './launch';
import { Navigation } from './navigation/Navigation';
import { finishLaunch } from './platform/launch';
import { onLeave, onReturn } from './platform/lifecycle';
import { KeyboardProvider } from './platform/ui/keyboard';
import { prepareLists } from './platform/ui/lists';
import { RecoveryScreen } from './screens/Settings/RecoveryScreen';
import { startAutomaticBackup } from './store/automaticBackup';
import { startBookSweep } from './store/bookSweep';
import { createDatabaseCorruptionStore } from './store/databaseCorruptionStore';
import { createUnsavedWorkStore } from './store/unsavedWorkStore';
import { ScaleContext, scaleFor } from './theme/metrics';
// Run at launch, so that the system's answer is in before the first animation asks for it.
import './theme/motion';
import { colors } from './theme/palette';

/** While `app` is still opening, this draws only the empty navigators. */
function RunningApp({ app, setOutcome }) {
  useEffect(() => {
    if (!app) return undefined;
    prepareLists();
    const backup = startAutomaticBackup(app);
    const corruption = app.singleton(createDatabaseCorruptionStore);
    const stops = [
      backup.stop,
      startBookSweep(app),
      app.singleton(createUnsavedWorkStore).startRetrying(),
      onLeave(backup.leave),
      onReturn(backup.open),
      corruption.subscribe(() => setOutcome({ error: corruption.get() })),
    ];
    return () => stops.forEach((stop) => stop());
  }, [app, setOutcome]);
  return (
    <AppContext value={app}>
      <OverlayHost>
        <Navigation />
      </OverlayHost>
      {app ? <BackupProgress /> : null}
    </AppContext>
  );
}

/** Once `launching` has the fonts and the database, shows the app, or the way to recover its data from `storage`. */
export function Root({ launching, boot, storage }) {
  const [outcome, setOutcome] = useState({});
  const scale = scaleFor(useWindowDimensions());

  // A deferred render pauses often, so the database and the fonts are not kept waiting for this thread.
  const started = useDeferredValue(true, false);

  useEffect(() => {
    if (started) launching.then(setOutcome).then(finishLaunch);
  }, [started, launching]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ScaleContext value={scale}>
            <ErrorBoundary>
              {outcome.error ? (
                <RecoveryScreen
                  error={outcome.error}
                  storage={storage}
                  retry={async () => setOutcome(await attempt(boot))}
                  recover={async (options) => setOutcome({ app: await boot(options) })}
                />
              ) : (
                started && <RunningApp app={outcome.app} setOutcome={setOutcome} />
              )}
            </ErrorBoundary>
          </ScaleContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.night } });
