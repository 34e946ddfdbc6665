import '../global.css';

import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CrashScreen } from './components/feedback/CrashScreen';
import { i18n } from './i18n';
import { RootNavigator } from './routes/RootNavigator';
import type { DeviceServices } from './services/DeviceServices';
import { ServicesContext } from './store/hooks';
import { restoreSession } from './store/sessionThunks';
import { type AppDispatch, createAppStore, type Runtime } from './store/store';

interface AppProps {
  services: DeviceServices;
}

/** Mounting it starts the app from what is stored, so remounting it is a restart. */
function AppSession({ services }: AppProps): ReactNode {
  const [runtime] = useState<Runtime>({ services, workspace: null });
  const [store] = useState(() => createAppStore(runtime));
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    (store.dispatch as AppDispatch)(restoreSession()).catch(showBoundary);
    return () => void runtime.workspace?.close();
  }, [runtime, showBoundary, store]);
  return (
    <Provider store={store}>
      <RootNavigator runtime={runtime} />
    </Provider>
  );
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <StatusBar style="dark" />
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <AppSession services={services} />
              </ErrorBoundary>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
