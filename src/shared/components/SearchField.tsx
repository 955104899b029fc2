import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputColorProps, inputTextStyle } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-composer flex-row items-center gap-2.5 rounded-input bg-surface2 ps-3.5">
      <Icon name="magnify" color="textTertiary" />
      <TextInput
        {...inputColorProps}
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1 self-stretch p-0"
        style={inputTextStyle}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="textTertiary"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
