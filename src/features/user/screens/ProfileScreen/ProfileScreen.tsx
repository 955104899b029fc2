import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import { Avatar } from '@shared/components/Avatar';
import { BannerArt } from '@shared/components/BannerArt';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { describeError } from '@shared/i18n/describeFailure';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { LanguageRow } from '../../components/LanguageRow';
import { useUpdateAccount } from '../../hooks/useUpdateAccount';
import { SignOutRow } from './partials/SignOutRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const showToast = useToast();
  const paddingBottom = useFloatingBarInset();
  const accountUpdate = useMutation({
    mutationFn: useUpdateAccount(),
    onError: error => showToast(describeError(t, error), 'error'),
  });

  return (
    <Screen>
      <OfflineBanner />
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <View className="h-44 overflow-hidden rounded-t-cardLarge">
          <BannerArt id={user.id} fadeColor="background" />
        </View>
        <View className="-mt-20 gap-5 px-4">
          <View className="gap-1 px-1">
            <View className="-ml-1 mb-1 self-start rounded-[32px] bg-background p-1">
              <Avatar id={user.id} name={user.username} size={88} />
            </View>
            <Text role="heading" variant="headline">
              {user.username}
            </Text>
            <Text color="textSecondary">
              {t('profile.memberSince', { date: new Date(user.createdAt) })}
            </Text>
          </View>
          <ListGroup title={t('profile.account')}>
            <ListRow icon="email-outline" label={t('profile.email')} value={user.email} />
            <ListRow
              icon="at"
              label={t('username.label')}
              value={user.username}
              onPress={() => navigation.navigate('EditUsername')}
            />
            <LanguageRow onSelect={locale => accountUpdate.mutate({ locale })} />
          </ListGroup>
          <ListGroup>
            <SignOutRow />
          </ListGroup>
        </View>
      </ScrollView>
    </Screen>
  );
}
