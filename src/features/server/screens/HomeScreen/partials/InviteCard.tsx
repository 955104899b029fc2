import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@shared/components/Button';
import { EmptySlot } from '@shared/components/EmptySlot';
import { StateView } from '@shared/components/StateView';
import { IconTile } from '@shared/components/Tile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

/** Shown to the only member of a server. */
export function InviteCard({ serverId }: { serverId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View className="mx-3 mt-4 rounded-card bg-surface2">
      <StateView
        illustration={
          <View className="flex-row items-center gap-1.5">
            <EmptySlot size={36} rotation={-10} />
            <IconTile icon="account-plus" color="violet" size={52} />
            <EmptySlot size={36} rotation={10} />
          </View>
        }
        title={t('server.aloneTitle')}
        description={t('server.aloneDescription')}
        action={
          <Button
            isCompact
            label={t('server.aloneAction')}
            onPress={() => navigation.navigate('InvitePeople', { serverId })}
          />
        }
      />
    </View>
  );
}
