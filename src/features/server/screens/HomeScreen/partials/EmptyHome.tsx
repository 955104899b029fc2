import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@shared/components/Text';
import { Wordmark } from '@shared/components/Wordmark';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { ActionCard } from './ActionCard';
import { SquadIllustration } from './SquadIllustration';

export function EmptyHome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const paddingBottom = useFloatingBarInset();

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      <View className="px-4">
        <Wordmark />
      </View>
      <View className="grow justify-center gap-6 px-4 pb-10">
        <SquadIllustration />
        <View className="gap-2">
          <Text role="heading" variant="headline" className="text-center">
            {t('home.emptyTitle')}
          </Text>
          <Text variant="bodyLarge" color="textSecondary" className="text-center">
            {t('home.emptyDescription')}
          </Text>
        </View>
        <View className="gap-2.5">
          <ActionCard
            icon="plus-thick"
            title={t('createServer.title')}
            description={t('home.createDescription')}
            onPress={() => navigation.navigate('CreateServer')}
          />
          <ActionCard
            icon="link-variant"
            tileColor="violet"
            title={t('joinServer.title')}
            description={t('home.joinDescription')}
            onPress={() => navigation.navigate('JoinServer')}
          />
          <ActionCard
            icon="tray-arrow-down"
            tileColor="amber"
            title={t('home.import')}
            description={t('home.importDescription')}
            onPress={() => navigation.navigate('ImportServer')}
          />
        </View>
      </View>
    </ScrollView>
  );
}
