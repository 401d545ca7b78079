import type { PositionPreview } from '@portfolio-brief/api-client';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '~/format';
import { Icon, InstrumentAvatar, ListRow, Text } from '~/ui';

interface MissingHoldingRowProps {
  position: Omit<PositionPreview, 'manual_holding'>;
  isRemoved: boolean;
  onToggle: () => void;
}

export function MissingHoldingRow({ position, isRemoved, onToggle }: MissingHoldingRowProps) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const title = format.getInstrumentTitle(position);
  const quantity = format.formatPosition(position);
  const tone = isRemoved ? 'danger' : 'secondary';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isRemoved}
      aria-label={format.formatSpokenLabel(t('missing.removeHolding', { title, quantity }))}
      onPress={onToggle}
      className="active:opacity-60"
    >
      <ListRow
        leading={<InstrumentAvatar instrument={position} />}
        title={title}
        subtitle={quantity}
        trailing={
          <View className="flex-row items-center gap-2">
            <Text variant="caption" weight="semibold" tone={tone}>
              {t('missing.remove')}
            </Text>
            <Icon icon={isRemoved ? SquareCheck : Square} tone={tone} />
          </View>
        }
      />
    </Pressable>
  );
}
