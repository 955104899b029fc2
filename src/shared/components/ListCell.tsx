import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList that can lose rows. FlashList throws when a layout
 * event arrives for an index that no longer exists, so a late event goes to the cell's current
 * handler, or nowhere.
 */
export function ListCell({
  ref,
  style,
  onLayout,
  children,
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={event => handlerRef.current?.(event)}>
      {children}
    </View>
  );
}
