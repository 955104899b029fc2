import { type ReactElement, type ReactNode, useCallback, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { createRequiredContext } from '@shared/utils/createRequiredContext';

/** The ids of the open sheets and dialogs, topmost last. */
const useModalIds = create<string[]>(() => []);

const [ReleaseContext, useModalRelease] = createRequiredContext<() => void>('ReleaseContext');

/** Returns the function that exposes the layers below the enclosing one before it unmounts. */
export { useModalRelease };

export function countModalLayers(): number {
  return useModalIds.getState().length;
}

interface LayerProps {
  children?: ReactNode;
}

/** Holds the screens, and hides them from screen readers while a `ModalLayer` is mounted. */
export function BaseLayer({ children }: LayerProps): ReactElement {
  const isCovered = useModalIds(ids => ids.length > 0);
  return <Layer isCovered={isCovered}>{children}</Layer>;
}

/**
 * Holds a sheet or a dialog, and hides every layer below it from screen readers. `aria-modal`
 * alone hides only the siblings of a view on iOS, and nothing on Android.
 */
export function ModalLayer({ children }: LayerProps): ReactElement {
  const id = useId();
  const isCovered = useModalIds(ids => ids.slice(0, -1).includes(id));

  const releaseLayer = useCallback(
    () => useModalIds.setState(ids => ids.filter(otherId => otherId !== id), true),
    [id],
  );

  useEffect(() => {
    useModalIds.setState(ids => [...ids, id], true);
    return releaseLayer;
  }, [id, releaseLayer]);

  return (
    <ReleaseContext value={releaseLayer}>
      <Layer isCovered={isCovered}>{children}</Layer>
    </ReleaseContext>
  );
}

function Layer({ isCovered, children }: LayerProps & { isCovered: boolean }): ReactElement {
  return (
    // A flattened view would be created, and its children moved, when `aria-hidden` changes.
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
