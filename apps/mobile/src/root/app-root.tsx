import type { InitialState } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';

import { useConnectionRecovery, useLiveEvents } from '~/api';
import { ThemeScope, useThemeScheme } from '~/theme';
import { ErrorBoundary, ToastHost } from '~/ui';

import { RootNavigator } from './root-navigator';
import { useStartup } from './use-startup';

export interface AppProps {
  /** The screens to open instead of the first one. */
  initialNavigationState?: InitialState;
}

/** Renders nothing, under the splash screen, until the device's state is restored. */
export function AppRoot(props: AppProps) {
  return useStartup() ? <RunningApp {...props} /> : null;
}

function RunningApp({ initialNavigationState }: AppProps) {
  const queryClient = useQueryClient();
  const scheme = useThemeScheme();
  useConnectionRecovery();
  useLiveEvents();

  return (
    <ThemeScope>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary onReset={() => queryClient.clear()}>
        <RootNavigator initialState={initialNavigationState} />
      </ErrorBoundary>
      <ToastHost />
    </ThemeScope>
  );
}
