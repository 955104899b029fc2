import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-touch flex-row items-center justify-between gap-3 pt-1">
      <Text role="heading" variant="title" className="shrink">
        {title}
      </Text>
      {detail !== undefined && (
        <Text
          variant="bodySmall"
          color="textTertiary"
          className="shrink text-right"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {detail}
        </Text>
      )}
      {action}
    </View>
  );
}
