import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { ListGroup } from '@shared/components/ListGroup';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';

const CONSEQUENCES = [
  { key: 'data', icon: 'account-remove-outline' },
  { key: 'messages', icon: 'message-text-outline' },
] as const;

export function Consequences(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('deleteAccount.consequencesTitle')}>
      {CONSEQUENCES.map(({ key, icon }) => (
        <View key={key} className="flex-row gap-3 px-4 py-2">
          <Icon name={icon} />
          <Text color="textSecondary" className="flex-1">
            {t(`deleteAccount.consequences.${key}`)}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
