import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors, type IdentityColor, identityColors } from '@shared/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  /** `#RRGGBB`, or empty for no colour. */
  value: string;
  onChange: (value: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const options: { label: string; color: string }[] = [
    { label: t('roles.colors.none'), color: '' },
    ...(Object.keys(identityColors) as IdentityColor[]).map(name => ({
      label: t(`roles.colors.${name}`),
      color: identityColors[name].gradient[1],
    })),
  ];
  if (!options.some(({ color }) => color === value)) {
    options.push({ label: t('roles.colors.imported'), color: value });
  }

  return (
    <View role="radiogroup" aria-label={t('roles.color')} className="gap-2">
      <Text variant="overline" color="textTertiary" className="px-1">
        {t('roles.color')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ label, color }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={label}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="h-touch w-[18%] items-center justify-center rounded-control"
            style={{ backgroundColor: color || colors.surface3 }}
          >
            {color === value ? (
              <View className="rounded-pill bg-surface0 p-1">
                <Icon name="check-bold" size={16} color="text" />
              </View>
            ) : (
              color === '' && <Icon name="cancel" />
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}
