/** @import { Store } from './src/redux/store.js' */
/** @import { StartupStep } from './src/utils/device/storage.js' */
/** @import { Failure } from './src/utils/journal/failure.js' */
import { useEffect, useState } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Launch } from './src/components/Launch.js';
import { KeyboardProvider } from './src/components/keyboard';
import { ThemeProvider } from './src/components/theme.js';
import { AppShell } from './src/navigation/AppShell.js';
import { damageFound } from './src/redux/noticesSlice.js';
import { createStore } from './src/redux/store.js';
import { launchTheme } from './src/utils/device/appearance';
import { startUp } from './src/utils/device/startup.js';
import { saveJournalFile } from './src/utils/device/storage';
import { describeFailure } from './src/utils/journal/failure.js';

/** @param {{restart?: () => void}} props A browser tries again by reloading, which frees its files. */
export default function App({ restart }) {
  const [store, setStore] = useState(/** @type {Store | undefined} */ (undefined));
  const [progress, setProgress] = useState(/** @type {StartupStep} */ ({ step: 'preparing' }));
  const [failure, setFailure] = useState(/** @type {Failure | undefined} */ (undefined));

  useEffect(() => {
    if (failure) return;
    startUp(setProgress).then(
      ({ services, settings, account }) => {
        const created = createStore(services, settings, account);
        if (services.journal.isDamaged) created.dispatch(damageFound());
        setStore(created);
      },
      (error) => setFailure(describeFailure(error)),
    );
  }, [failure]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        {store ? (
          <Provider store={store}>
            <AppShell />
          </Provider>
        ) : (
          <ThemeProvider theme={launchTheme()} textSize="medium">
            <Launch
              progress={progress}
              failure={failure}
              onSaveFile={saveJournalFile}
              onRetry={restart ?? (() => setFailure(undefined))}
            />
          </ThemeProvider>
        )}
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
