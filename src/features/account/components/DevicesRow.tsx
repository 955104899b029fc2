import type { ReactElement } from 'react';
import { ListRow } from '@shared/components/ListRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useDevices } from '../hooks/useDevices';

export function DevicesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const devices = useDevices().data?.items;
  return (
    <ListRow
      icon="devices"
      label={t('devices.title')}
      value={devices && t('common.number', { value: devices.length })}
      onPress={() => navigation.navigate('Devices')}
    />
  );
}
