import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BackupProgress } from './Components/Backup/BackupProgress';
import { ErrorBoundary, OverlayHost } from './Components/Kit';
import { AppContext } from './hooks/useApp';
import { loadFirstScreen, Navigation } from './navigation/Navigation';
import { finishLaunch, prepareLaunch } from './platform/launch';
import { onLeave, onReturn } from './platform/lifecycle';
import { KeyboardProvider } from './platform/ui/keyboard';
import { prepareLists } from './platform/ui/lists';
import { RecoveryScreen } from './screens/Settings/RecoveryScreen';
import { reportError } from './services/errors';
import { startAutomaticBackup } from './store/automaticBackup';
import { startBookSweep } from './store/bookSweep';
import { createDatabaseCorruptionStore } from './store/databaseCorruptionStore';
import { createUnsavedWorkStore } from './store/unsavedWorkStore';
import { ScaleContext, scaleFor } from './theme/metrics';
// Run at launch, so that the system's answer is in before the first animation asks for it.
import './theme/motion';
import { colors } from './theme/palette';
import { fontFiles } from './theme/type';

const attempt = (boot, options) =>
  boot(options).then(
    (app) => ({ app }),
    (error) => {
      reportError(error, 'opening the data');
      return { error };
    },
  );

async function launch(boot) {
  const opening = attempt(boot);
  await prepareLaunch(fontFiles);
  // The database opens on another thread, so this one gets the first screen ready meanwhile.
  loadFirstScreen();
  prepareLists();
  return opening;
}

function RunningApp({ app, setOutcome }) {
  useEffect(() => {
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
      <BackupProgress />
    </AppContext>
  );
}

/** Waits for the fonts and the database, then shows the app, or the way to recover its data from `storage`. */
export function Root({ boot, storage }) {
  const [launching] = useState(() => launch(boot));
  const [outcome, setOutcome] = useState(null);
  const scale = scaleFor(useWindowDimensions());

  useEffect(() => {
    launching.then(setOutcome).then(finishLaunch);
  }, [launching]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ScaleContext value={scale}>
            <ErrorBoundary>
              {outcome?.app ? <RunningApp app={outcome.app} setOutcome={setOutcome} /> : null}
              {outcome?.error ? (
                <RecoveryScreen
                  error={outcome.error}
                  storage={storage}
                  retry={async () => setOutcome(await attempt(boot))}
                  recover={async (options) => setOutcome({ app: await boot(options) })}
                />
              ) : null}
            </ErrorBoundary>
          </ScaleContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.night } });
