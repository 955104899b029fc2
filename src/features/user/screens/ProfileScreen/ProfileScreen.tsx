import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import { GradientName } from '@shared/components/GradientName';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { SelectRow } from '@shared/components/SelectRow';
import { Text } from '@shared/components/Text';
import { UserAvatar } from '@shared/components/UserAvatar';
import { UserBanner } from '@shared/components/UserBanner';
import { useErrorToast } from '@shared/hooks/useErrorToast';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { LanguageRow } from '../../components/LanguageRow';
import { useUpdateAccount } from '../../hooks/useUpdateAccount';
import { SignOutRow } from './partials/SignOutRow';

const PRESENCES = ['online', 'idle', 'dnd', 'offline'] as const;
const DM_POLICIES = ['community', 'friends'] as const;

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const paddingBottom = useFloatingBarInset();
  const accountUpdate = useMutation({
    mutationFn: useUpdateAccount(),
    onError: useErrorToast(),
  });

  return (
    <Screen>
      <OfflineBanner />
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <View className="h-40">
          <UserBanner user={user} />
        </View>
        <View className="-mt-14 gap-5 px-4">
          <View className="items-start gap-1 px-1">
            <View className="mb-4 ml-1 rounded-[32px] bg-background p-1">
              <UserAvatar user={user} size={88} />
            </View>
            <View accessible role="heading" className="max-w-full">
              <GradientName user={user} variant="headline" />
            </View>
            <Text color="textSecondary">
              {t('profile.memberSince', { date: new Date(user.createdAt) })}
            </Text>
          </View>
          <ListGroup>
            <ListRow
              icon="palette-outline"
              label={t('profile.cosmetics')}
              value={t('profile.equippedCount', {
                count: Object.keys(user.appearance ?? {}).length,
              })}
              onPress={() => navigation.navigate('Shop')}
            />
          </ListGroup>
          <ListGroup title={t('profile.privacy')}>
            <SelectRow
              icon="circle-slice-8"
              label={t('profile.presence')}
              options={PRESENCES.map(value => ({ value, label: t(`presence.choices.${value}`) }))}
              value={user.chosenPresence ?? 'online'}
              onChange={chosenPresence => accountUpdate.mutate({ chosenPresence })}
            />
            <SelectRow
              icon="message-lock-outline"
              label={t('profile.dmPolicy')}
              options={DM_POLICIES.map(value => ({
                value,
                label: t(`profile.dmPolicies.${value}`),
              }))}
              value={user.dmPolicy ?? 'community'}
              onChange={dmPolicy => accountUpdate.mutate({ dmPolicy })}
            />
          </ListGroup>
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
