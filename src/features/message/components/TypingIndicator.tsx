import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useTypingUsernames } from '../hooks/useTyping';

/** Keeps its height while empty, so that the list does not move when someone starts typing. */
export function TypingIndicator({
  channelId,
  trailing,
}: {
  channelId: string;
  trailing?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [first, second, third] = useTypingUsernames(channelId);

  function describeTyping(): string {
    if (second === undefined) {
      return t('typing.single', { first });
    }
    return third === undefined ? t('typing.pair', { first, second }) : t('typing.several');
  }

  return (
    <View className="min-h-6 flex-row items-center gap-1">
      {first !== undefined && (
        <>
          <Icon name="dots-horizontal" color="textTertiary" />
          <Text variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
            {describeTyping()}
          </Text>
        </>
      )}
      {trailing}
    </View>
  );
}
