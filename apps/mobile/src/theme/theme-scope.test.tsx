import { act } from '@testing-library/react-native';
import { render, screen } from 'nativewind/test';
import { Text } from 'react-native';

import { setPreferences } from '~/preferences';

import tailwindConfig from '../../tailwind.config';
import { ThemeScope } from './theme-scope';

/** Compiles the classes with the app's Tailwind configuration, as Metro does for a phone. */
async function renderGainText() {
  await render(
    <ThemeScope>
      <Text className="font-semibold text-body text-gain">+2.00%</Text>
    </ThemeScope>,
    { config: tailwindConfig },
  );
}

describe('ThemeScope', () => {
  it('resolves classes to native styles', async () => {
    await renderGainText();

    expect(screen.getByText('+2.00%')).toHaveStyle({
      color: '#067A4B',
      fontFamily: 'Pretendard-SemiBold',
      fontSize: 15,
      lineHeight: 20,
    });
  });

  it('recolors mounted text when the preferences change', async () => {
    await renderGainText();

    act(() => setPreferences({ appearance: 'dark', gainColor: 'red' }));

    expect(screen.getByText('+2.00%')).toHaveStyle({ color: '#FF7A85' });
  });
});
