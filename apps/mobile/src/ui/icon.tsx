import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors } from '~/theme';

import type { Tone } from './text';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, tone = 'foreground', isFilled }: IconProps) {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={isFilled ? color : 'none'} />
    </View>
  );
}

const TILE_CLASSES = {
  accent: 'bg-accent-soft',
  danger: 'bg-danger-soft',
  warning: 'bg-warning-soft',
};

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: keyof typeof TILE_CLASSES;
}

export function IconTile({ icon, size = 40, tone = 'accent' }: IconTileProps) {
  return (
    <View
      className={`items-center justify-center ${TILE_CLASSES[tone]}`}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  );
}
