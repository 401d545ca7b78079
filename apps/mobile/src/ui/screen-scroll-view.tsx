import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from './use-refresh-control';

/** The distance kept between a focused field and the keyboard: a `Footer` and an error line. */
const KEYBOARD_CLEARANCE = 120;

interface ScreenScrollViewProps extends PropsWithChildren {
  /** A `Footer` follows and applies the bottom inset. */
  hasFooter?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScrollView({ hasFooter, onRefresh, children }: ScreenScrollViewProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = hasFooter || isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View className="grow gap-3 px-4 pb-6">{children}</View>
    </KeyboardAwareScrollView>
  );
}
