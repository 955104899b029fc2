import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { StateView } from '@shared/components/StateView';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { Touchable } from '@shared/components/Touchable';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ReorderableList } from '@shared/reorder/ReorderableList';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';
import { buildChannelListItems } from '../../../channelListItems';
import { useMoveChannel } from '../../../hooks/useMoveChannel';
import { ChannelListRow } from './ChannelListRow';
import { InviteCard } from './InviteCard';

const collapsedCategoriesFormat: StoredFormat<string[]> = {
  name: 'collapsed-categories',
  migrations: [],
};

export function ChannelList({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useFloatingBarInset();
  const [collapsedIds = [], setCollapsedIds] = useStoredValue(collapsedCategoriesFormat, server.id);
  const items = buildChannelListItems(server, collapsedIds);
  const moveChannel = useMoveChannel(server, items);

  function toggleCategory(categoryId: string): void {
    setCollapsedIds(
      collapsedIds.includes(categoryId)
        ? collapsedIds.filter(id => id !== categoryId)
        : [...collapsedIds, categoryId],
    );
  }

  return (
    <ReorderableList
      items={items}
      isEnabled={server.permissions.includes('manageChannels')}
      canDrag={item => item.type === 'category' || item.channel.type !== 'ticket'}
      onDrop={moveChannel}
      getItemType={item => item.type}
      bottomInset={paddingBottom}
      renderRow={item =>
        item.type === 'channel' ? (
          <ChannelListRow server={server} channel={item.channel} />
        ) : (
          <Touchable
            aria-expanded={!item.isCollapsed}
            onPress={() => toggleCategory(item.id)}
            className="min-h-touch flex-row items-center gap-1 px-3.5 pt-2"
          >
            <Icon
              name={item.isCollapsed ? 'chevron-right' : 'chevron-down'}
              size={18}
              color="textTertiary"
            />
            <Text variant="overline" color="textTertiary" numberOfLines={1} className="flex-1">
              {item.name}
            </Text>
          </Touchable>
        )
      }
      ListEmptyComponent={
        <StateView
          illustration={<IconTile icon="lock" color="slate" size={56} />}
          title={t('server.noChannelsTitle')}
          description={t('server.noChannelsDescription')}
        />
      }
      ListFooterComponent={server.memberCount === 1 ? <InviteCard serverId={server.id} /> : null}
    />
  );
}
