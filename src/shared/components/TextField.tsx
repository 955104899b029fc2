import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { colors, typography } from '@shared/theme/tokens';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A single-line input is clipped on iOS when it has a line height. */
export const inputTextStyle = {
  fontFamily: typography.bodyLarge.fontFamily,
  fontSize: typography.bodyLarge.fontSize,
  color: colors.text,
};

export const inputColorProps = {
  placeholderTextColor: colors.textTertiary,
  selectionColor: colors.primaryStrong,
  cursorColor: colors.primary,
  keyboardAppearance: 'dark',
} as const;

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelInline?: boolean;
  icon?: IconName;
  hint?: string;
  trailing?: ReactNode;
}

/** A react-hook-form text field with its label and its error. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelInline = false,
  icon,
  hint,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isFocused ? 'border-primary' : 'border-transparent';

  return (
    <View className="gap-2">
      {!isLabelInline && (
        <Text aria-hidden variant="overline" color="textTertiary" className="px-1">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'min-h-control flex-row items-center gap-2.5 rounded-input border-2 px-3.5',
          isFocused ? 'bg-primaryContainer' : 'bg-surface2',
          error ? 'border-danger' : idleBorder,
        )}
      >
        {icon && <Icon name={icon} color={isFocused ? 'primary' : 'textTertiary'} />}
        <TextInput
          ref={ref}
          aria-label={label}
          placeholder={isLabelInline ? label : undefined}
          {...inputColorProps}
          {...inputProps}
          value={value}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 self-stretch p-0',
            inputProps.multiline && 'my-3 max-h-[120px] min-h-[72px]',
          )}
          style={inputTextStyle}
        />
        {trailing}
      </View>
      {error?.message !== undefined && <ErrorText>{error.message}</ErrorText>}
      {hint !== undefined && !error && (
        <Text variant="bodySmall" color="textTertiary" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
