import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { toKebabCase } from './tokens';
import { useColors } from './use-colors';

/** Defines the color variables for a view hierarchy: the app's root, and each modal. */
export function ThemeScope({ children }: PropsWithChildren) {
  const colors = useColors();
  const variables = useMemo(() => {
    const entries = Object.entries(colors);
    return vars(
      Object.fromEntries(entries.map(([name, value]) => [`--color-${toKebabCase(name)}`, value])),
    );
  }, [colors]);

  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
