import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { BRAND_GRADIENT, LOGO_BARS, LOGO_SIZE } from '~/theme';

/** Fills its parent, behind the parent's other children. */
export function BrandGradient() {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function BrandMark({ size }: { size: number }) {
  return (
    <View aria-hidden className="overflow-hidden" style={{ width: size, borderRadius: size / 4 }}>
      <BrandGradient />
      <View>
        <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
          {LOGO_BARS.map((bar) => (
            <Rect key={bar.x} {...bar} />
          ))}
        </Svg>
      </View>
    </View>
  );
}
