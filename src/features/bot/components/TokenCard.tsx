import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@shared/components/Button';
import { Hint } from '@shared/components/Hint';
import { Text } from '@shared/components/Text';
import { useCopyText } from '@shared/hooks/useCopyText';
import { useTranslation } from '@shared/i18n/useTranslation';

/** A new token. The app never stores it. */
export function TokenCard({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <View className="gap-3 rounded-card bg-surface1 p-4">
      <Text role="heading" variant="overline" color="textTertiary">
        {t('bots.token')}
      </Text>
      <View className="rounded-control bg-surface0 p-3.5">
        <Text selectable testID="bot-token" variant="label" color="primary">
          {token}
        </Text>
      </View>
      <Hint icon="eye-off-outline">{t('bots.tokenHint')}</Hint>
      <Button icon="content-copy" label={t('bots.copyToken')} onPress={() => copyText(token)} />
    </View>
  );
}
