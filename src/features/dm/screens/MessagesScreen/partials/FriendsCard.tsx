import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRelationships } from '@features/friend';
import { Gradient } from '@shared/components/Gradient';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { colors, radii } from '@shared/theme/tokens';

const CARD_COLORS = [colors.primaryContainer, colors.surface2];

export function FriendsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const relationships = useRelationships().data ?? [];
  const onlineCount = relationships.filter(
    ({ presence = 'offline' }) => presence !== 'offline',
  ).length;
  const requestCount = relationships.filter(({ type }) => type === 'incoming').length;

  return (
    <Touchable
      onPress={() => navigation.navigate('Friends')}
      className="flex-row items-center gap-3 p-3"
    >
      <Gradient colors={CARD_COLORS} angle={100} radius={radii.card} />
      <IconTile icon="account-multiple" color="blue" size={44} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="max-w-full">
          <Text variant="title">{t('friends.title')}</Text>
          <View className="flex-row items-center gap-1.5">
            {onlineCount > 0 && <Icon name="circle" size={9} color="statusActive" />}
            <Text variant="bodySmall" color="textSecondary">
              {t('friends.onlineCount', { count: onlineCount })}
            </Text>
          </View>
        </View>
        {requestCount > 0 && (
          <View className="rounded-pill bg-primary px-2.5 py-1">
            <Text variant="caption" color="onPrimary">
              {t('friends.requestCount', { count: requestCount })}
            </Text>
          </View>
        )}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
