import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton, SkeletonLine, SkeletonRow, SkeletonTile } from '@shared/components/Skeleton';
import { NODE_HEADER_HEIGHT, ROW_GAP, SCRIPT_NODE_WIDTH } from '../flow/layout';
import { CanvasGrid } from './CanvasGrid';

const NODE_TITLE_WIDTHS = ['72%', '54%', '64%'] as const;
const CHIP_WIDTHS = [92, 86, 72, 112] as const;
const TILE_LABEL_WIDTHS = [48, 30, 44, 34, 40] as const;

/** The placeholder of the canvas and the palette. */
export function BuilderSkeleton(): ReactElement {
  return (
    <>
      <View className="flex-1 overflow-hidden" style={{ paddingTop: ROW_GAP }}>
        <CanvasGrid />
        <Skeleton>
          {NODE_TITLE_WIDTHS.map((width, index) => (
            <View key={width} className="items-center">
              {index > 0 && <View className="w-0.5 bg-surface3" style={{ height: ROW_GAP }} />}
              <View
                className="justify-center rounded-[18px] bg-surface2 px-2.5"
                style={{ width: SCRIPT_NODE_WIDTH, height: NODE_HEADER_HEIGHT }}
              >
                <SkeletonRow lineWidth={width} />
              </View>
            </View>
          ))}
        </Skeleton>
      </View>
      <PaletteSkeleton />
    </>
  );
}

function PaletteSkeleton(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      className="gap-3 overflow-hidden rounded-t-sheet bg-surface1 px-2.5 pt-4"
      style={{ paddingBottom: bottom + 12 }}
    >
      <View className="flex-row gap-1.5">
        {CHIP_WIDTHS.map(width => (
          <View key={width} className="h-touch rounded-pill bg-surface2" style={{ width }} />
        ))}
      </View>
      <View className="flex-row gap-1.5">
        {TILE_LABEL_WIDTHS.map(width => (
          <View
            key={width}
            className="w-[76px] items-center gap-2.5 rounded-[18px] bg-surface2 py-3"
          >
            <SkeletonTile size={40} />
            <SkeletonLine width={width} />
          </View>
        ))}
      </View>
      <View className="items-center py-1">
        <SkeletonLine width="64%" />
      </View>
    </View>
  );
}
