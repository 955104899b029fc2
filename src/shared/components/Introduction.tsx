import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface IntroductionProps {
  illustration: ReactNode;
  title: string;
  children: ReactNode;
}

/** The picture, headline and sentence above a short form. */
export function Introduction({ illustration, title, children }: IntroductionProps): ReactElement {
  return (
    <View className="gap-1.5 px-1 pb-1">
      <View className="mb-3.5">{illustration}</View>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary">
        {children}
      </Text>
    </View>
  );
}
