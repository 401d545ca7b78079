import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { connectTransport, createQueryClient } from '~/api';
import { createI18n } from '~/i18n';
import { PlayerProvider } from '~/player';
import { AppRoot, type AppProps } from '~/root';
import { ServicesProvider, type Services } from '~/services';

/** Creates the root component. Each entry point passes its own implementations of the services. */
export function createApp(services: Services): ComponentType<AppProps> {
  const queryClient = createQueryClient();
  const i18n = createI18n();
  connectTransport(services);
  void preventAutoHideAsync();

  return function App(props) {
    return (
      <ServicesProvider value={services}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <PlayerProvider>
                    <AppRoot {...props} />
                  </PlayerProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesProvider>
    );
  };
}
