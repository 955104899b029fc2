import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  /** Uses the lighter surface that a group needs inside a sheet. */
  isNested?: boolean;
  children: ReactNode;
}

/** A card of `ListRow`s. */
export function ListGroup({ title, isNested = false, children }: ListGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="overline" color="textTertiary" className="px-1">
          {title}
        </Text>
      )}
      <View className={clsx('rounded-card py-1', isNested ? 'bg-surface2' : 'bg-surface1')}>
        {children}
      </View>
    </View>
  );
}
