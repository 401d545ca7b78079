import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PADDING = 12;

/** Holds a screen's main action at the bottom edge, and above the keyboard while that is open. */
export function Footer({ hasBorder = true, children }: PropsWithChildren<{ hasBorder?: boolean }>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className={`gap-3 border-border bg-card px-4 ${hasBorder ? 'border-t' : ''}`}
        style={{ paddingTop: PADDING, paddingBottom: insets.bottom + PADDING }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
