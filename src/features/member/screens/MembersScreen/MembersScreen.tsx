import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ServerScreen, useServer } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { TextButton } from '@shared/components/TextButton';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { MemberList } from '../../components/MemberList';
import { MemberSheet } from '../../components/MemberSheet';
import { BanSelection } from './partials/BanSelection';

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const { serverId, isSelecting = false } = route.params;
  const canBan = useServer(serverId).data?.permissions.includes('banMembers');
  const [openUser, setOpenUser] = useState<Schemas['User'] | null>(null);

  return (
    <ServerScreen
      serverId={serverId}
      title={t('members.title')}
      actions={
        canBan && (
          <View className="pe-3">
            <TextButton
              label={t(isSelecting ? 'common.cancel' : 'members.select')}
              onPress={() => navigation.setParams({ isSelecting: !isSelecting })}
            />
          </View>
        )
      }
    >
      {server =>
        isSelecting && canBan ? (
          <BanSelection server={server} />
        ) : (
          <>
            <MemberList server={server} onSelect={({ user }) => setOpenUser(user)} />
            {openUser && (
              <MemberSheet
                key={openUser.id}
                serverId={serverId}
                user={openUser}
                onClose={() => setOpenUser(null)}
              />
            )}
          </>
        )
      }
    </ServerScreen>
  );
}
