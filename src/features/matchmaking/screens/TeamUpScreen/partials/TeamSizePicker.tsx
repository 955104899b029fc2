import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SelectableCard } from '@shared/components/SelectableCard';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';

const TEAM_SIZES = [2, 3, 4, 5];

interface TeamSizePickerProps {
  maximum: number;
  value: number;
  onChange: (teamSize: number) => void;
}

export function TeamSizePicker({ maximum, value, onChange }: TeamSizePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('teamUp.teamSize')} className="flex-row gap-2">
      {TEAM_SIZES.filter(size => size <= maximum).map(size => {
        const fill = size === value ? 'bg-primary' : 'bg-textTertiary/70';
        return (
          <SelectableCard
            key={size}
            label={t('teamUp.teamOf', { size })}
            isSelected={size === value}
            onSelect={() => onChange(size)}
            className="flex-1 gap-0.5 py-2"
          >
            <Text variant="titleLarge">{t('common.number', { value: size })}</Text>
            <View className="flex-row gap-[3px]">
              {Array.from({ length: size }, (_, index) => (
                <View key={index} className="items-center gap-px">
                  <View className={`h-1.5 w-1.5 rounded-pill ${fill}`} />
                  <View className={`h-2.5 w-2 rounded-[3px] ${fill}`} />
                </View>
              ))}
            </View>
          </SelectableCard>
        );
      })}
    </View>
  );
}
