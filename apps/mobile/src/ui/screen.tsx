import { createContext, useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Surface = 'background' | 'card';

export const SurfaceContext = createContext<Surface>('background');

/** The background class that stands out from the surface behind the component. */
export function useRaisedBackgroundClass(): string {
  return useContext(SurfaceContext) === 'card' ? 'bg-fill' : 'bg-card';
}

/** A screen's root. Its scroll view, footer or tab bar applies the bottom inset. */
export function Screen({
  surface = 'background',
  children,
}: PropsWithChildren<{ surface?: Surface }>) {
  const insets = useSafeAreaInsets();
  return (
    <SurfaceContext value={surface}>
      <View
        className={`flex-1 ${surface === 'card' ? 'bg-card' : 'bg-background'}`}
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {children}
      </View>
    </SurfaceContext>
  );
}
