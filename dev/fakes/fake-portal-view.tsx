import { View } from 'react-native';

import type { PortalViewProps } from '~/services';

/** A test fires `return` or `error` on this view, and the event reaches the matching prop. */
export function FakePortalView({ url }: PortalViewProps) {
  return <View accessible accessibilityLabel="Brokerage portal" accessibilityHint={url} />;
}
