import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, ListCard, ListRow, SectionHeader } from '~/ui';

import type { OverlapChoice } from './confirm-positions.rules';

interface OverlapOptionsProps {
  overlapCount: number;
  options: readonly OverlapChoice[];
  choice: OverlapChoice | undefined;
  onChange: (choice: OverlapChoice) => void;
}

/** Unlike `OptionRow`, an unselected option shows a circle, because none is selected at first. */
export function OverlapOptions({ overlapCount, options, choice, onChange }: OverlapOptionsProps) {
  const { t } = useTranslation('imports');
  return (
    <View role="radiogroup" className="gap-2">
      <SectionHeader title={t('overlap.title', { count: overlapCount })} />
      <ListCard>
        {options.map((option) => {
          const isSelected = option === choice;
          return (
            <Pressable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              className="active:opacity-60"
            >
              <ListRow
                leading={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    size={22}
                    tone={isSelected ? 'accent' : 'secondary'}
                  />
                }
                title={t(`overlap.${option}.label`)}
                subtitle={t(`overlap.${option}.caption`)}
              />
            </Pressable>
          );
        })}
      </ListCard>
    </View>
  );
}
