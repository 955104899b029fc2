import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { profileLimits } from '@shared/api/profileLimits';
import { Button } from '@shared/components/Button';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { Introduction } from '@shared/components/Introduction';
import { ListGroup } from '@shared/components/ListGroup';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { DangerTile } from '@shared/components/StateView';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useSession } from '@shared/session/SessionContext';
import { DataExportRow } from '../../components/DataExportRow';
import { Consequences } from './partials/Consequences';
import { OwnedServers } from './partials/OwnedServers';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  // A preview from an earlier visit could name the wrong servers or successors.
  const query = useQuery({
    queryKey: ['account-deletion'],
    queryFn: () => session.http('get', '/me/deletion', {}),
    gcTime: 0,
  });

  return (
    <Screen>
      <ScreenHeader />
      <OfflineBanner />
      <QueryView query={query}>
        {({ erasesAt, ownedServers }) => (
          <ScrollContent>
            <Introduction
              illustration={<DangerTile icon="trash-can-outline" size={60} />}
              title={t('deleteAccount.title')}
            >
              {t('deleteAccount.description', { date: new Date(erasesAt) })}
            </Introduction>
            <Consequences />
            {ownedServers.length > 0 && <OwnedServers successions={ownedServers} />}
            <View className="grow justify-end gap-3">
              <ListGroup>
                <DataExportRow />
              </ListGroup>
              <ConfirmedAction
                icon="trash-can-outline"
                title={t('deleteAccount.confirmTitle')}
                description={t('deleteAccount.confirmDescription', {
                  dayCount: profileLimits.gracePeriodDays,
                })}
                confirmLabel={t('common.delete')}
                perform={() => session.deleteAccount()}
              >
                {(askConfirmation, isPending) => (
                  <Button
                    variant="destructive"
                    label={t('deleteAccount.submit')}
                    isLoading={isPending}
                    onPress={askConfirmation}
                  />
                )}
              </ConfirmedAction>
            </View>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
