import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';

interface ItemListProps {
  kind: 'buttons' | 'options' | 'cardFields';
  items: readonly { id: string }[];
  minCount?: number;
  maxCount: number;
  renderItem: (index: number, name: string) => ReactNode;
  onAdd: () => void;
  onRemove: (index: number) => void;
  onSwap: (index: number, otherIndex: number) => void;
}

/** The editable list of a block's buttons, options or card fields. */
export function ItemList({
  kind,
  items,
  minCount = 0,
  maxCount,
  renderItem,
  onAdd,
  onRemove,
  onSwap,
}: ItemListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text role="heading" variant="overline" color="textTertiary" className="px-1">
        {t(`builder.${kind}.title`)}
      </Text>
      {items.map(({ id }, index) => {
        const name = t(`builder.${kind}.item`, { position: index + 1 });
        return (
          <View key={id} className="gap-2 rounded-card bg-surface1 px-3 pb-3">
            <View className="-mb-2 min-h-touch flex-row items-center">
              <Text variant="labelSmall" color="textSecondary" className="flex-1 px-1">
                {name}
              </Text>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  color="textTertiary"
                  label={t('reorder.up', { name })}
                  onPress={() => onSwap(index, index - 1)}
                />
              )}
              {items.length > minCount && (
                <IconButton
                  icon="close"
                  color="textTertiary"
                  label={t('builder.removeItem', { name })}
                  onPress={() => onRemove(index)}
                />
              )}
            </View>
            {renderItem(index, name)}
          </View>
        );
      })}
      {items.length < maxCount && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={t(`builder.${kind}.add`)}
          onPress={onAdd}
        />
      )}
    </View>
  );
}
