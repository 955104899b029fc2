import type { ReactElement } from 'react';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { shadows } from '@shared/theme/tokens';

export function JumpToLatestButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={onPress}
      className="absolute bottom-2 end-3 min-h-touch flex-row items-center gap-1.5 rounded-pill bg-surface3 px-4"
      style={{ boxShadow: shadows.floating }}
    >
      <Icon name="arrow-down" size={18} color="primary" />
      <Text variant="labelSmall">{t('message.jumpToLatest')}</Text>
    </Touchable>
  );
}
