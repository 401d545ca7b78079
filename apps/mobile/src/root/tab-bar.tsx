import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Headphones from 'lucide-react-native/icons/headphones';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TabParamList } from '~/navigation';
import { MiniPlayer } from '~/player';
import { Icon, Text } from '~/ui';

const TAB_ICONS = { Home: ChartPie, Briefs: Headphones, Ask: MessageCircle, Settings };

/** Reports its whole height, so that `useBottomTabBarHeight` includes what is above the tabs. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab({ key, name }: (typeof state.routes)[number]) {
    // A list scrolls to its top when `tabPress` names the focused tab.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}>
      <MiniPlayer />
      <View
        role="tablist"
        className="flex-row border-t border-border bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'secondary';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
            >
              <Icon icon={TAB_ICONS[name]} size={24} tone={tone} />
              <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
