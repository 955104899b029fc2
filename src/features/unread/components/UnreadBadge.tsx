import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@shared/components/CountBadge';

/** A count that is hidden from screen readers. Its control announces `describeUnread` instead. */
export function UnreadBadge({
  count,
  className,
}: {
  count: number;
  className?: string;
}): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden className={clsx('rounded-pill', className)}>
      <CountBadge count={count} />
    </View>
  );
}
