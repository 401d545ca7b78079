import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SignInScreen } from '~/auth';
import { BriefReaderScreen } from '~/briefs';
import { ConnectBrokerageScreen } from '~/brokerage';
import { AddHoldingScreen, HoldingDetailScreen, HoldingFormScreen } from '~/holdings';
import { ImportHoldingsScreen } from '~/imports';
import type { RootStackParamList } from '~/navigation';
import { SampleHomeScreen } from '~/portfolio';
import { ReviewScreen } from '~/review';
import { useIsSignedIn } from '~/session';
import {
  AppearanceSettingsScreen,
  DeleteAccountScreen,
  GainColorSettingsScreen,
  LanguageSettingsScreen,
  PrivacyScreen,
} from '~/settings';

import { TabNavigator } from './tab-navigator';
import { useNavigationTheme } from './use-navigation-theme';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const isSignedIn = useIsSignedIn();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    // The library's default turns off swiping back along with the animation.
    gestureEnabled: Platform.OS === 'ios',
    ...(isMotionReduced && { animation: 'none' }),
  };
  // For screens with a close button: they slide up, and keep the full screen and its safe area.
  const modalOptions: StackNavigationOptions = isMotionReduced
    ? {}
    : { animation: 'slide_from_bottom' };

  return (
    // The key unmounts an account's screens at once, without an exit transition.
    <NavigationContainer key={String(isSignedIn)} theme={theme} initialState={initialState}>
      <Stack.Navigator screenOptions={screenOptions}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AddHolding" component={AddHoldingScreen} options={modalOptions} />
            <Stack.Screen name="HoldingForm" component={HoldingFormScreen} />
            <Stack.Screen name="HoldingDetail" component={HoldingDetailScreen} />
            <Stack.Screen
              name="ImportHoldings"
              component={ImportHoldingsScreen}
              options={modalOptions}
            />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen
              name="ConnectBrokerage"
              component={ConnectBrokerageScreen}
              options={modalOptions}
            />
            <Stack.Screen name="LanguageSettings" component={LanguageSettingsScreen} />
            <Stack.Screen name="AppearanceSettings" component={AppearanceSettingsScreen} />
            <Stack.Screen name="GainColorSettings" component={GainColorSettingsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SampleHome" component={SampleHomeScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} options={modalOptions} />
          </>
        )}
        <Stack.Screen name="BriefReader" component={BriefReaderScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
