import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from '~/preferences';

import { getColors, type Colors, type ColorScheme } from './tokens';

/** The scheme in effect: the user's choice, or the system's. */
export function useThemeScheme(): ColorScheme {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}

/** The theme's colors, for props that take no class name. */
export function useColors(): Colors {
  const scheme = useThemeScheme();
  const gainColor = usePreferences((preferences) => preferences.gainColor);
  return useMemo(() => getColors(scheme, gainColor), [scheme, gainColor]);
}
