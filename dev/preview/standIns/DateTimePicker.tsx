import type { ReactElement } from 'react';
import { inputTextStyle } from '@shared/components/TextField';
import type { DateTimePickerProps } from '@shared/device/Pickers';
import { colors, radii } from '@shared/theme/tokens';

function formatLocalTime(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

export function DateTimePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={formatLocalTime(value)}
      min={formatLocalTime(minimumDate)}
      max={formatLocalTime(maximumDate)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        ...inputTextStyle,
        colorScheme: 'dark',
        backgroundColor: colors.surface2,
        borderRadius: radii.input,
        padding: 16,
      }}
    />
  );
}
