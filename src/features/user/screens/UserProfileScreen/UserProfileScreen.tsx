import type { ReactElement } from 'react';
import { EmptyState } from '@shared/components/EmptyState';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useProfile } from '../../hooks/useProfile';
import { ProfileDetails } from './partials/ProfileDetails';
import { ProfileSkeleton } from './partials/ProfileSkeleton';

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>): ReactElement {
  const { t } = useTranslation();
  const query = useProfile(route.params.userId);

  if (query.data && !query.data.user.appearance?.isDeleted) {
    return <ProfileDetails profile={query.data} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      <OfflineBanner />
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {() => (
          <EmptyState
            icon="account-off"
            title={t('profile.deletedUser')}
            description={t('profile.deletedDescription')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
