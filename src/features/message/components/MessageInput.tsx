import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { limits } from '@shared/api/limits';
import { ErrorText } from '@shared/components/ErrorText';
import { Gradient } from '@shared/components/Gradient';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { inputColorProps, inputTextStyle } from '@shared/components/TextField';
import { Touchable } from '@shared/components/Touchable';
import { gradients, radii } from '@shared/theme/tokens';
import { getRemainingLength, normalizeContent } from '../input';

/** The counter appears when fewer code points than this remain. */
const COUNTER_THRESHOLD = 200;

interface MessageInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  submitIcon: IconName;
  submitLabel: string;
  /** Receives normalized content of a valid length. */
  onSubmit: (content: string) => void;
  autoFocus?: boolean;
  /** Shown instead of the submit button while submitting is blocked. */
  submitReplacement?: ReactElement;
}

export function MessageInput({
  label,
  value,
  onChange,
  submitIcon,
  submitLabel,
  onSubmit,
  autoFocus,
  submitReplacement,
}: MessageInputProps): ReactElement {
  const { t } = useTranslation();
  const content = normalizeContent(value);
  const remainingLength = getRemainingLength(content);
  const canSubmit = content !== '' && remainingLength >= 0;

  return (
    <View className="gap-1.5">
      {remainingLength < 0 && (
        <ErrorText>
          {t('composer.tooLong', { count: -remainingLength, limit: limits.messageLength })}
        </ErrorText>
      )}
      {remainingLength >= 0 && remainingLength < COUNTER_THRESHOLD && (
        <Text variant="caption" color="warning" className="px-1">
          {t('composer.remaining', { count: remainingLength })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          {...inputColorProps}
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          autoFocus={autoFocus}
          multiline
          className="max-h-36 min-h-composer min-w-0 flex-1 rounded-cardLarge bg-surface2 px-4 py-3.5"
          style={inputTextStyle}
        />
        {submitReplacement ?? (
          <Touchable
            aria-label={submitLabel}
            disabled={!canSubmit}
            onPress={() => onSubmit(content)}
            className="h-composer w-composer items-center justify-center rounded-pill bg-surface2"
          >
            {canSubmit && <Gradient colors={gradients.primary} angle={120} radius={radii.pill} />}
            <Icon name={submitIcon} color={canSubmit ? 'onPrimary' : 'textTertiary'} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
