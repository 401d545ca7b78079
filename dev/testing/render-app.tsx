import { act, render, userEvent } from '@testing-library/react-native';

import { createApp } from '~/create-app';
import type { RootStackParamList, TabParamList } from '~/navigation';
import { setPreferences, type Preferences } from '~/preferences';

import { createFakeBackend, type FakeBackend } from '../backend/fake-backend';
import { createFakeServices, type FakeServices } from '../fakes';

interface RenderOptions {
  backend?: FakeBackend;
  services?: FakeServices;
  isSignedIn?: boolean;
  preferences?: Partial<Preferences>;
  tab?: keyof TabParamList;
  /** Screens to push over the first one. */
  initialRoutes?: { name: keyof RootStackParamList; params?: object }[];
}

/** Advances the fake clock, and runs the timers and promises that become due. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app on fakes. A second call in one test restarts it with the stored data. */
export async function renderApp({
  backend = createFakeBackend(),
  services = createFakeServices(backend.server),
  isSignedIn = true,
  preferences,
  tab = 'Home',
  initialRoutes = [],
}: RenderOptions = {}) {
  if (isSignedIn) {
    await services.tokenStore.setToken('test-token');
  }
  if (preferences) {
    setPreferences(preferences);
  }
  const firstRoute = isSignedIn
    ? { name: 'Tabs', params: { screen: tab } }
    : { name: 'SampleHome' };
  const App = createApp(services);

  const view = render(<App initialNavigationState={{ routes: [firstRoute, ...initialRoutes] }} />);
  await advanceTime(0);

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync });
  return { backend, services, user, unmount: view.unmount };
}
