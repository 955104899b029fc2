import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { StateView } from '@shared/components/StateView';
import { useTranslation } from '@shared/i18n/useTranslation';
import { CanvasGrid } from '../../../components/CanvasGrid';
import { NodeIcon } from '../../../components/NodeIcon';
import type { FlowLayout, Point } from '../../../flow/layout';
import { useFlowEditor } from '../../../hooks/useFlowEditor';
import type { CanvasViewport, Size } from '../../../services/CanvasViewport';
import { Toolbar } from './Toolbar';

const MIN_SCALE = 0.25;
const MAX_SCALE = 1.6;
/** Lets the last blocks scroll clear of the toolbar. */
const BOTTOM_PADDING = 110;

interface CanvasProps {
  viewport: CanvasViewport;
  layout: FlowLayout;
  onOpenMenu: () => void;
  /** Positioned in the coordinates of `layout`. */
  children: ReactNode;
}

/** Runs `callback` before the next frame. Returns the function that cancels it. */
function scheduleFrame(callback: () => void): () => void {
  const frameId = requestAnimationFrame(callback);
  return () => cancelAnimationFrame(frameId);
}

/** Scrolls and scales the flow. */
export function Canvas({ viewport, layout, onOpenMenu, children }: CanvasProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { selection } = useFlowEditor();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [isFitted, setIsFitted] = useState(false);
  const [zoomTarget, setZoomTarget] = useState<Point>();
  const { attachContainer, attachHorizontalView, attachVerticalView } = viewport;
  const { width } = layout;
  const height = layout.height + BOTTOM_PADDING;
  const fullScale = Math.min(Math.max(1, fontScale), MAX_SCALE);
  const fittedScale = Math.min(fullScale, size.width / width, size.height / layout.height);
  const scale = isFitted ? Math.max(MIN_SCALE, fittedScale) : fullScale;
  const contentWidth = Math.max(size.width, width * scale);

  useLayoutEffect(
    () => viewport.setGeometry({ viewport: size, canvas: { width, height }, scale }),
    [viewport, size, width, height, scale],
  );

  // The scroll views clamp an offset to their content, so these wait for its new size.
  useEffect(
    () => scheduleFrame(() => viewport.centerHorizontally()),
    [viewport, contentWidth, size.width],
  );
  useEffect(
    () => zoomTarget && scheduleFrame(() => viewport.centerPoint(zoomTarget)),
    [viewport, zoomTarget],
  );
  const revealSelection = useEffectEvent(() => {
    const selected = layout.nodes.find(({ node }) => node.id === selection?.nodeId);
    if (selected) {
      viewport.revealRect(selected.rect);
    }
  });
  useEffect(() => scheduleFrame(() => revealSelection()), [selection]);

  function zoomInAt({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): void {
    setZoomTarget(viewport.convertViewportPoint(viewport.convertWindowPoint({ x, y })));
    setIsFitted(false);
  }

  return (
    <View
      ref={attachContainer}
      collapsable={false}
      testID="flow-canvas"
      className="flex-1"
      onLayout={({ nativeEvent: { layout: frame } }) => {
        // A screen that is covered can report an empty size.
        if (frame.width > 0) {
          setSize({ width: frame.width, height: frame.height });
          viewport.measureOrigin();
        }
      }}
    >
      <CanvasGrid />
      {layout.nodes.length === 0 && (
        <View className="pointer-events-none absolute inset-0 pb-20 pt-24">
          <StateView
            illustration={<NodeIcon type="command" size={56} />}
            title={t('builder.emptyTitle')}
            description={t('builder.emptyDescription')}
          />
        </View>
      )}
      <ScrollView
        ref={attachVerticalView}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => viewport.recordOffset({ y: nativeEvent.contentOffset.y })}
      >
        <ScrollView
          ref={attachHorizontalView}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => viewport.recordOffset({ x: nativeEvent.contentOffset.x })}
        >
          <View className="overflow-hidden" style={{ width: contentWidth, height: height * scale }}>
            <View
              style={{
                position: 'absolute',
                left: (contentWidth - width) / 2,
                width,
                height,
                transformOrigin: 'top',
                transform: [{ scale }],
              }}
            >
              {children}
            </View>
            {/* Reduced controls are under 44 points, so the canvas is one target that zooms in. */}
            {scale < 1 && (
              <Pressable
                aria-hidden
                accessible={false}
                tabIndex={-1}
                onPress={zoomInAt}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        </ScrollView>
      </ScrollView>
      <Toolbar
        isFitted={isFitted}
        onToggleFit={() => setIsFitted(!isFitted)}
        onOpenMenu={onOpenMenu}
      />
    </View>
  );
}
