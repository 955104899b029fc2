import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { TextButton } from '@shared/components/TextButton';
import { useToast } from '@shared/components/Toast';
import { useCountdown } from '@shared/hooks/useCountdown';
import { describeError } from '@shared/i18n/describeFailure';
import { formatTimer } from '@shared/i18n/formatTimer';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useSignIn } from '../../../hooks/useSignIn';

const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendButton({ email, onResent }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { requestCode } = useSignIn();
  const [availableAtMs, setAvailableAtMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const remainingSeconds = useCountdown(availableAtMs);

  async function resendCode(): Promise<void> {
    setAvailableAtMs(Date.now() + RESEND_DELAY_MS);
    try {
      await requestCode(email);
      onResent();
      showToast(t('signInCode.resent'));
    } catch (error) {
      setAvailableAtMs(0);
      showToast(describeError(t, error), 'error');
    }
  }

  if (remainingSeconds === 0) {
    return <TextButton label={t('signInCode.resend')} onPress={() => void resendCode()} />;
  }
  return (
    <View className="min-h-touch flex-row items-center gap-1.5">
      <Icon name="timer-outline" size={18} color="textTertiary" />
      <Text color="textTertiary" style={{ fontVariant: ['tabular-nums'] }}>
        {t('signInCode.resendIn', { time: formatTimer(remainingSeconds * 1000) })}
      </Text>
    </View>
  );
}
