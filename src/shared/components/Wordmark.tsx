import type { ReactElement } from 'react';
import { View } from 'react-native';
import Logo from '@shared/assets/logo.svg';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Text } from './Text';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-header flex-row items-center gap-2">
      <View aria-hidden>
        <Logo width={28} height={28} />
      </View>
      <Text variant="titleLarge" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </View>
  );
}
