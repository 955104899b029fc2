import { clsx } from 'clsx';
import { type ReactElement, useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '@shared/components/Chip';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { DirectionContext } from '@shared/i18n/DirectionContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import { NodeIcon } from '../../../components/NodeIcon';
import { CATEGORIES, type Category, listNodeTypes, type NodeType } from '../../../flow/catalog';
import { findNode, type FlowNode } from '../../../flow/tree';
import { useFlowEditor } from '../../../hooks/useFlowEditor';
import { Draggable } from './Draggable';

const ROW_STYLE = { gap: 6, paddingHorizontal: 10 };

interface PaletteProps {
  draggedNode?: FlowNode;
  createNode: (type: NodeType) => FlowNode | undefined;
  onSelect: (type: NodeType) => void;
}

export function Palette({ draggedNode, createNode, onSelect }: PaletteProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const direction = useContext(DirectionContext);
  const { flow } = useFlowEditor();
  const [chosenCategory, setChosenCategory] = useState<Category>();
  const category = chosenCategory ?? (flow.scripts.length === 0 ? 'trigger' : 'action');
  const draggedType = draggedNode && !findNode(flow, draggedNode.id) ? draggedNode.type : undefined;

  return (
    <View
      className="gap-3 rounded-t-sheet bg-surface1 pt-4"
      style={{ direction, paddingBottom: bottom + 12 }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={ROW_STYLE}
      >
        {CATEGORIES.map(item => (
          <Chip
            key={item}
            label={t(`builder.categories.${item}.plural`)}
            isSelected={item === category}
            onPress={() => setChosenCategory(item)}
          />
        ))}
      </ScrollView>
      <ScrollView
        key={category}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={ROW_STYLE}
      >
        {listNodeTypes(category).map(type => (
          <Draggable key={type} getNode={() => createNode(type)} isDragged={type === draggedType}>
            {isHeld => (
              <Touchable
                aria-label={t('builder.addNode', { name: t(`builder.nodes.${type}.title`) })}
                accessibilityHint={t(`builder.nodes.${type}.description`)}
                onPress={isHeld ? undefined : () => onSelect(type)}
                className={clsx(
                  'min-w-[76px] items-center gap-2 rounded-[18px] border-2 px-1.5 py-2.5',
                  type === draggedType
                    ? 'border-dashed border-primary'
                    : 'border-transparent bg-surface2',
                )}
              >
                <NodeIcon type={type} size={40} />
                <Text variant="caption">{t(`builder.nodes.${type}.name`)}</Text>
              </Touchable>
            )}
          </Draggable>
        ))}
      </ScrollView>
      {/* The first hint keeps its space during a drag, so that the canvas does not resize. */}
      <View className="mx-4">
        <Text
          variant="bodySmall"
          color="textTertiary"
          className={clsx('text-center', draggedNode && 'opacity-0')}
        >
          {t('builder.dragHint')}
        </Text>
        {draggedNode && (
          <Text variant="bodySmall" color="textTertiary" className="absolute inset-x-0 text-center">
            {t('builder.cancelHint')}
          </Text>
        )}
      </View>
    </View>
  );
}
