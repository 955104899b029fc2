import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeUnread, UnreadBadge, useServerUnread } from '@features/unread';
import { ServerVoiceBadge } from '@features/voice';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { Icon, type IconName } from '@shared/components/Icon';
import { Touchable } from '@shared/components/Touchable';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { joinLabelParts } from '@shared/utils/joinLabelParts';

const RAIL_ITEM_CLASSES = 'h-[60px] items-center justify-center';

interface ServerRailProps {
  servers: readonly Schemas['ServerSummary'][];
  selectedId: string;
  onSelect: (serverId: string) => void;
}

export function ServerRail({ servers, selectedId, onSelect }: ServerRailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const paddingBottom = useFloatingBarInset();

  return (
    <View className="w-rail">
      <FlashList
        data={servers}
        keyExtractor={server => server.id}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: server }) => (
          <RailServer
            server={server}
            isSelected={server.id === selectedId}
            onPress={() => onSelect(server.id)}
          />
        )}
        ListFooterComponent={
          <>
            <RailAction
              icon="plus"
              label={t('createServer.title')}
              onPress={() => navigation.navigate('CreateServer')}
            />
            <RailAction
              icon="link-variant"
              label={t('joinServer.title')}
              onPress={() => navigation.navigate('JoinServer')}
            />
            <RailAction
              icon="tray-arrow-down"
              label={t('serverImport.title')}
              onPress={() => navigation.navigate('ImportServer')}
            />
          </>
        }
      />
    </View>
  );
}

interface RailServerProps {
  server: Schemas['ServerSummary'];
  isSelected: boolean;
  onPress: () => void;
}

function RailServer({ server, isSelected, onPress }: RailServerProps): ReactElement {
  const { t } = useTranslation();
  const unread = useServerUnread(server.id);
  return (
    <Touchable
      role="radio"
      aria-label={joinLabelParts(server.name, describeUnread(t, unread, 'mentions'))}
      aria-checked={isSelected}
      onPress={onPress}
      className={RAIL_ITEM_CLASSES}
    >
      {(isSelected || unread.isUnread) && (
        <View
          className={clsx(
            'absolute start-0 w-1 rounded-e-tag bg-text',
            isSelected ? 'h-9' : 'h-2.5',
          )}
        />
      )}
      <Avatar id={server.id} name={server.name} imageUrl={server.iconUrl} size={48} />
      <ServerVoiceBadge serverId={server.id} />
      <UnreadBadge
        count={unread.mentionCount}
        className="absolute bottom-0 end-1 border-2 border-surface0"
      />
    </Touchable>
  );
}

interface RailActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function RailAction({ icon, label, onPress }: RailActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} className={RAIL_ITEM_CLASSES}>
      <View className="h-12 w-12 items-center justify-center rounded-input bg-surface2">
        <Icon name={icon} size={24} color="primary" />
      </View>
    </Touchable>
  );
}
