import type { ComponentProps, ReactElement } from 'react';
import { Text } from '@shared/components/Text';

/** Text in a box of the layout. The system's text size scales the whole canvas instead. */
export function CanvasText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}
