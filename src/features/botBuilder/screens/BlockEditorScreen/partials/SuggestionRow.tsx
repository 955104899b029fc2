import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@shared/components/Chip';
import { Icon } from '@shared/components/Icon';

interface SuggestionRowProps {
  suggestions: readonly { label: string; value: string }[];
  /** Without it a chip inserts its value instead of replacing the field's. */
  selectedValue?: string;
  onSelect: (value: string) => void;
}

/** The chips below a text field. They leave the keyboard open. */
export function SuggestionRow({
  suggestions,
  selectedValue,
  onSelect,
}: SuggestionRowProps): ReactElement | null {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
    >
      {suggestions.map(({ label, value }) => (
        <Chip
          key={value}
          role={selectedValue === undefined ? 'button' : 'radio'}
          label={label}
          isSelected={value === selectedValue}
          leading={selectedValue === undefined && <Icon name="plus" size={16} color="primary" />}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}
