import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { BannerArt } from '@shared/components/BannerArt';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';

interface ServerCardProps {
  server: Schemas['Server'];
  action?: ReactNode;
}

export function ServerCard({ server, action }: ServerCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3.5 overflow-hidden rounded-cardLarge bg-surface2 p-4">
      <View className="absolute inset-y-0 start-[45%] end-0">
        <BannerArt id={server.id} fadeColor="surface2" fadeAngle={270} />
      </View>
      <Avatar id={server.id} name={server.name} imageUrl={server.iconUrl} size={60} />
      <View className="flex-1">
        <Text variant="titleLarge" numberOfLines={2}>
          {server.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('server.memberCount', { count: server.memberCount })}
        </Text>
      </View>
      <View className="w-touch">{action}</View>
    </View>
  );
}
