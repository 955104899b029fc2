import { clsx } from 'clsx';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import { DestinationSheet } from '../../../components/DestinationSheet';
import { isTriggerType, type NodeType } from '../../../flow/catalog';
import { createNode } from '../../../flow/createNode';
import { layOutFlow } from '../../../flow/layout';
import { type FlowNode, getSlotKey, listSlots, type Slot } from '../../../flow/tree';
import { useFlowEditor } from '../../../hooks/useFlowEditor';
import { CanvasViewport } from '../../../services/CanvasViewport';
import { NodeDragController } from '../../../services/NodeDragController';
import { Canvas } from './Canvas';
import { CanvasContent } from './CanvasContent';
import { DragContext, type DragHandlers } from './Draggable';
import { DragPreview } from './DragPreview';
import { NodeTypeSheet } from './NodeTypeSheet';
import { Palette } from './Palette';

interface WorkspaceProps {
  isLocked: boolean;
  onEditNode: (nodeId: string) => void;
  onOpenMenu: () => void;
}

/** The canvas and the palette, with the drag between them and its alternatives. */
export function Workspace({ isLocked, onEditNode, onOpenMenu }: WorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  const { flow, placeNode } = useFlowEditor();
  const layout = useMemo(() => layOutFlow(flow), [flow]);
  const [viewport] = useState(() => new CanvasViewport());
  const [controller] = useState(() => new NodeDragController(viewport));
  const drag = useStore(controller.store);
  const [unplacedNode, setUnplacedNode] = useState<FlowNode>();
  const [openSlot, setOpenSlot] = useState<Slot>();

  useEffect(() => () => void controller.stopDrag(), [controller]);
  const target = drag?.target;
  useEffect(() => {
    if (target) {
      device.triggerHaptic('selection');
    }
  }, [target, device]);

  /** Creates a node, unless the flow has no slot that accepts it. */
  function createPlaceableNode(type: NodeType): FlowNode | undefined {
    if (flow.scripts.length === 0 && !isTriggerType(type)) {
      showToast(t('builder.problems.flow_empty'), 'notice');
      return undefined;
    }
    return createNode(t, type);
  }

  function addNode(type: NodeType): void {
    const node = createPlaceableNode(type);
    const [slot, ...otherSlots] = node ? listSlots(flow, node) : [];
    if (node && slot && otherSlots.length === 0) {
      placeNode(node, slot);
    } else {
      setUnplacedNode(node);
    }
  }

  const dragHandlers: DragHandlers = {
    onStart: (node, pointer) => {
      const keys = listSlots(flow, node).map(getSlotKey);
      const candidates = layout.slots.filter(({ slot }) => keys.includes(getSlotKey(slot)));
      device.triggerHaptic('impact');
      controller.startDrag(node, candidates, pointer);
    },
    onMove: pointer => controller.movePointer(pointer),
    onEnd: isDropped => {
      const drop = controller.stopDrag();
      if (isDropped && drop?.target) {
        placeNode(drop.node, drop.target);
      }
    },
  };

  return (
    <DragContext value={dragHandlers}>
      <View
        className={clsx('flex-1 overflow-hidden bg-surface0', isLocked && 'pointer-events-none')}
        // The layout and the pointer both count from the left, in every language.
        style={{ direction: 'ltr' }}
      >
        <Canvas viewport={viewport} layout={layout} onOpenMenu={onOpenMenu}>
          <CanvasContent
            layout={layout}
            drag={drag}
            onEditNode={onEditNode}
            onOpenSlot={setOpenSlot}
          />
        </Canvas>
        <Palette draggedNode={drag?.node} createNode={createPlaceableNode} onSelect={addNode} />
        {drag && <DragPreview node={drag.node} position={controller.position} />}
      </View>
      {unplacedNode && (
        <DestinationSheet node={unplacedNode} onClose={() => setUnplacedNode(undefined)} />
      )}
      {openSlot && (
        <NodeTypeSheet
          isTriggerSlot={openSlot.branchId === undefined}
          onSelect={type => placeNode(createNode(t, type), openSlot)}
          onClose={() => setOpenSlot(undefined)}
        />
      )}
    </DragContext>
  );
}
