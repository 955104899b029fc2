import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StateViewProps {
  illustration: ReactNode;
  title: string;
  description: string;
  action?: ReactNode;
}

/** An empty or error state, centred in the space that it is given. */
export function StateView({
  illustration,
  title,
  description,
  action,
}: StateViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 p-6">
      {illustration}
      <View className="max-w-[300px] gap-1.5">
        <Text role="heading" variant="titleLarge" className="text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {description}
        </Text>
      </View>
      {action !== undefined && <View className="mt-1 min-w-[160px]">{action}</View>}
    </View>
  );
}

export function DangerTile({ icon, size = 56 }: { icon: IconName; size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-input bg-danger/15"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color="danger" />
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      illustration={<DangerTile icon="cloud-alert" />}
      title={t('common.loadFailed')}
      description={describeError(t, error)}
      action={
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      }
    />
  );
}
