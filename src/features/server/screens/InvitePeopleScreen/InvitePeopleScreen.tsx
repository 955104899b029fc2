import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ErrorText } from '@shared/components/ErrorText';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { ServerCard } from '../../components/ServerCard';
import { useCreateInvite } from '../../hooks/useInvites';
import { useServer } from '../../hooks/useServers';
import { InviteLink } from './partials/InviteLink';
import { DEFAULT_INVITE_OPTIONS, InviteOptions } from './partials/InviteOptions';

export function InvitePeopleScreen({ route }: ScreenProps<'InvitePeople'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;
  const [options, setOptions] = useState(DEFAULT_INVITE_OPTIONS);
  const creation = useCreateInvite(serverId);

  function changeOptions(nextOptions: Schemas['InviteCreation']): void {
    setOptions(nextOptions);
    creation.reset();
  }

  return (
    <Screen>
      <ScreenHeader title={t('invitePeople.title')} />
      <OfflineBanner />
      <QueryView query={useServer(serverId)}>
        {server => (
          <ScrollContent>
            <ServerCard server={server} />
            <InviteOptions channels={server.channels} options={options} onChange={changeOptions} />
            <View className="mt-2 gap-2.5">
              {creation.error && <ErrorText>{describeError(t, creation.error)}</ErrorText>}
              {creation.data ? (
                <InviteLink invite={creation.data} serverName={server.name} />
              ) : (
                <Button
                  icon={creation.error ? 'refresh' : 'link-variant'}
                  label={t(creation.error ? 'common.retry' : 'invitePeople.create')}
                  isLoading={creation.isPending}
                  onPress={() => creation.mutate(options)}
                />
              )}
            </View>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
