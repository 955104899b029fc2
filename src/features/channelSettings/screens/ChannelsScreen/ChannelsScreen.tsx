import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  buildChannelListItems,
  findStepGapIndex,
  ServerScreen,
  useMoveChannel,
  useServer,
} from '@features/server';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ButtonRow } from '@shared/components/ButtonRow';
import { EmptyState } from '@shared/components/EmptyState';
import { Hint } from '@shared/components/Hint';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { ArrangeButton } from '@shared/reorder/ArrangeButton';
import { MoveControls } from '@shared/reorder/MoveControls';
import { ReorderableList } from '@shared/reorder/ReorderableList';
import { StructureRow } from './partials/StructureRow';

export function ChannelsScreen({ route }: ScreenProps<'Channels'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;
  const [isArranging, setIsArranging] = useState(false);
  const canManage = useServer(serverId).data?.permissions.includes('manageChannels');
  return (
    <ServerScreen
      serverId={serverId}
      title={t('channels.title')}
      actions={canManage && <ArrangeButton isArranging={isArranging} onChange={setIsArranging} />}
    >
      {server => <StructureList server={server} isArranging={isArranging} />}
    </ServerScreen>
  );
}

function StructureList({
  server,
  isArranging,
}: {
  server: Schemas['Server'];
  isArranging: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { bottom } = useSafeAreaInsets();
  const params = { serverId: server.id };
  const canManage = server.permissions.includes('manageChannels');
  const channels = server.channels.filter(({ type }) => type !== 'ticket');
  const items = buildChannelListItems({ categories: server.categories, channels }, []);
  const moveChannel = useMoveChannel(server, items);

  function createStep(index: number, direction: 'up' | 'down'): (() => void) | undefined {
    const gapIndex = findStepGapIndex(items, index, direction);
    return gapIndex === undefined ? undefined : () => moveChannel(index, gapIndex);
  }

  return (
    <>
      {canManage && (
        <View className="gap-3 px-4 pb-3 pt-1">
          <ButtonRow>
            <Button
              isInRow
              isCompact
              label={t('channels.newChannel')}
              onPress={() => navigation.navigate('CreateChannel', params)}
            />
            <Button
              isInRow
              isCompact
              variant="secondary"
              label={t('channels.newCategory')}
              onPress={() => navigation.navigate('EditCategory', params)}
            />
          </ButtonRow>
          <Hint icon="gesture-tap-hold">{t('channels.dragHint')}</Hint>
        </View>
      )}
      <ReorderableList
        items={items}
        isEnabled={canManage}
        onDrop={moveChannel}
        bottomInset={bottom + 16}
        getItemType={item => item.type}
        ListEmptyComponent={
          <EmptyState
            icon="pound"
            title={t('channels.emptyTitle')}
            description={t('channels.emptyDescription')}
          />
        }
        renderRow={(item, index) => (
          <StructureRow server={server} item={item}>
            {isArranging ? (
              <MoveControls
                name={item.type === 'channel' ? item.channel.name : item.name}
                onMoveUp={createStep(index, 'up')}
                onMoveDown={createStep(index, 'down')}
              />
            ) : undefined}
          </StructureRow>
        )}
      />
    </>
  );
}
