import type { BriefType, Market } from '@portfolio-brief/api-client';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Home: undefined;
  Briefs: undefined;
  Ask: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SampleHome: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddHolding: undefined;
  HoldingForm: { symbol: string; market: Market; quantity?: string } | { holdingId: string };
  HoldingDetail: { holdingId: string };
  BriefReader: { briefId: string } | { type: BriefType; slotDate: string };
  Review: undefined;
  ImportHoldings: undefined;
  /** `connectionId` names a broken connection to reconnect. */
  ConnectBrokerage: { connectionId: string } | undefined;
  LanguageSettings: undefined;
  AppearanceSettings: undefined;
  GainColorSettings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation(): StackNavigationProp<RootStackParamList> {
  return useNavigation<StackNavigationProp<RootStackParamList>>();
}
