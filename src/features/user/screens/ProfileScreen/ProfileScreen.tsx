import type { ReactElement } from 'react';
import { useCurrentUser } from '@shared/account/AccountContext';
import { Button } from '@shared/components/Button';
import { Text } from '@shared/components/Text';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { ActivityCard } from '../../components/ActivityCard';
import { ProfileLayout } from '../../components/ProfileLayout';
import { ProfileSummary } from '../../components/ProfileSummary';
import { useProfile } from '../../hooks/useProfile';
import { BalanceButton } from './partials/BalanceButton';
import { PresencePicker } from './partials/PresencePicker';
import { SettingsList } from './partials/SettingsList';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const activities = useProfile(user.id).data?.activities ?? [];

  return (
    <ProfileLayout
      user={user}
      bottomInset={useFloatingBarInset()}
      actions={
        <>
          <BalanceButton />
          <Button
            isCompact
            icon="pencil"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </>
      }
    >
      <ProfileSummary
        user={user}
        statusText={user.statusText}
        bio={user.bio}
        tag={<PresencePicker />}
      />
      <ActivityCard activities={activities} />
      <SettingsList />
      <Text variant="caption" color="textTertiary" className="py-1 text-center">
        {t('profile.memberSince', { date: new Date(user.createdAt) })}
      </Text>
    </ProfileLayout>
  );
}
