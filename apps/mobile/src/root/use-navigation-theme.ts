import { DefaultTheme, type Theme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { useColors, useThemeScheme } from '~/theme';

/** Colors what shows between screens during a transition: the navigator and the native root view. */
export function useNavigationTheme(): Theme {
  const { background } = useColors();
  const isDark = useThemeScheme() === 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );
}
