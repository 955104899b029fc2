import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { ErrorText } from '@shared/components/ErrorText';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { CODE_LENGTH, normalizeCode } from '../../../input';

interface CodeFieldProps {
  control: Control<{ code: string }>;
  onComplete: () => void;
}

/** Six cells drawn under one invisible input, so that paste and autofill work. */
export function CodeField({ control, onComplete }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });

  function changeCode(text: string): void {
    // Input after a complete code starts a new one, which replaces a rejected code in one step.
    const isAppended = value.length === CODE_LENGTH && text.startsWith(value);
    const code = normalizeCode(isAppended ? text.slice(CODE_LENGTH) : text);
    onChange(code);
    if (code.length === CODE_LENGTH) {
      onComplete();
    }
  }

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2" style={{ direction: 'ltr' }}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <CodeCell
              key={index}
              digit={value[index]}
              isActive={index === value.length}
              hasError={error !== undefined}
            />
          ))}
        </View>
        <TextInput
          aria-label={t('signInCode.label')}
          value={value}
          onChangeText={changeCode}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          selectionColor="transparent"
          // iOS ignores touches on a view whose opacity is below 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      {error?.message !== undefined && <ErrorText>{error.message}</ErrorText>}
    </View>
  );
}

interface CodeCellProps {
  digit: string | undefined;
  isActive: boolean;
  hasError: boolean;
}

function CodeCell({ digit, isActive, hasError }: CodeCellProps): ReactElement {
  const idleBorder = isActive ? 'border-primary' : 'border-transparent';
  return (
    <View
      className={clsx(
        'h-16 flex-1 items-center justify-center rounded-input border-2',
        isActive ? 'bg-primaryContainer' : 'bg-surface2',
        hasError ? 'border-danger' : idleBorder,
      )}
    >
      {isActive ? (
        <View className="h-7 w-0.5 bg-primary" />
      ) : (
        <Text variant="headline">{digit}</Text>
      )}
    </View>
  );
}
