import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '@shared/api/types';
import { channelIcons } from '@shared/components/ChannelRow';
import { ListCell } from '@shared/components/ListCell';
import { MenuRow } from '@shared/components/MenuRow';
import { Text } from '@shared/components/Text';
import { buildChannelListItems } from '../channelListItems';

interface ChannelDirectoryProps {
  categories: Schemas['Category'][];
  channels: Schemas['Channel'][];
  header: ReactElement;
  getValue: (channel: Schemas['Channel']) => string | undefined;
  onSelect: (channel: Schemas['Channel']) => void;
}

/** Lists `channels` by category, each with the value of one setting. */
export function ChannelDirectory({
  categories,
  channels,
  header,
  getValue,
  onSelect,
}: ChannelDirectoryProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const usedCategories = categories.filter(({ id }) =>
    channels.some(({ categoryId }) => categoryId === id),
  );
  return (
    <FlashList
      data={buildChannelListItems({ categories: usedCategories, channels }, [])}
      CellRendererComponent={ListCell}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      contentContainerStyle={{ paddingBottom: bottom + 16 }}
      ListHeaderComponent={<View className="gap-5 px-4 pb-2 pt-1">{header}</View>}
      renderItem={({ item }) =>
        item.type === 'category' ? (
          <Text
            role="heading"
            variant="labelSmall"
            color="textSecondary"
            className="px-5 pb-2 pt-3"
          >
            {item.name}
          </Text>
        ) : (
          <View className="mx-4 mb-1.5 rounded-input bg-surface1">
            <MenuRow
              icon={channelIcons[item.channel.type]}
              label={item.channel.name}
              value={getValue(item.channel)}
              onPress={() => onSelect(item.channel)}
            />
          </View>
        )
      }
    />
  );
}
