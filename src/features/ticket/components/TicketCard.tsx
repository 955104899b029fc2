import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gradient } from '@shared/components/Gradient';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors, radii } from '@shared/theme/tokens';

const CARD_COLORS = [colors.primaryContainer, colors.surface2];

/** `children` is the button. */
export function TicketCard({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3 px-4 pb-2 pt-3">
      <IconTile icon="ticket-confirmation" color="blue" size={40} />
      <View className="flex-1 gap-1">
        <Text variant="titleSmall">{t('tickets.title')}</Text>
        <View className="gap-1 p-3.5">
          <Gradient colors={CARD_COLORS} angle={120} radius={radii.card} />
          <Text role="heading" variant="title">
            {t('tickets.panelTitle')}
          </Text>
          <Text color="textSecondary" className="mb-2">
            {t('tickets.panelDescription')}
          </Text>
          {children}
        </View>
      </View>
    </View>
  );
}
