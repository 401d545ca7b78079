import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '~/services';

export const systemHaptics: Haptics = {
  notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  notifySelection: () => void selectionAsync(),
};
