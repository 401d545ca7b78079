import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './icon';
import { Text } from './text';

type ToastType = 'error' | 'success';

const SHADOW_STYLE = { boxShadow: '0 6px 24px rgba(11, 15, 28, 0.22)' };

function ToastCard({ type, message }: { type: ToastType; message?: string }) {
  return (
    <View
      accessible
      role="alert"
      className="mx-4 flex-row items-center gap-3 self-stretch rounded-card border border-border bg-card p-4"
      style={SHADOW_STYLE}
    >
      {type === 'error' ? (
        <Icon icon={CircleAlert} tone="danger" />
      ) : (
        <Icon icon={CircleCheck} tone="success" />
      )}
      <Text className="flex-1">{message}</Text>
    </View>
  );
}

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  error: ({ isVisible, text1 }) => isVisible && <ToastCard type="error" message={text1} />,
  success: ({ isVisible, text1 }) => isVisible && <ToastCard type="success" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}

export function showToast(message: string, type: ToastType = 'error'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
