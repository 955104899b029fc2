import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { DangerRow } from '@shared/components/DangerRow';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useDeviceActions, useDevices } from '../../hooks/useDevices';
import { DeviceRow } from './partials/DeviceRow';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('devices.title')} />
      <OfflineBanner />
      <QueryView query={useDevices()}>{({ items }) => <DeviceList devices={items} />}</QueryView>
    </Screen>
  );
}

function DeviceList({ devices }: { devices: readonly Schemas['Device'][] }): ReactElement {
  const { t } = useTranslation();
  const { signOutOtherDevices } = useDeviceActions();
  const currentDevice = devices.find(({ isCurrent }) => isCurrent);
  const otherDevices = devices.filter(({ isCurrent }) => !isCurrent);

  return (
    <ScrollContent>
      {currentDevice && (
        <ListGroup title={t('devices.current')}>
          <DeviceRow device={currentDevice} />
        </ListGroup>
      )}
      {otherDevices.length === 0 ? (
        <Hint icon="shield-check-outline">{t('devices.noOthers')}</Hint>
      ) : (
        <>
          <ListGroup title={t('devices.others')}>
            {otherDevices.map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </ListGroup>
          <ListGroup>
            <DangerRow
              icon="logout"
              label={t('devices.signOutOthers')}
              title={t('devices.signOutOthersTitle')}
              description={t('devices.signOutOthersDescription')}
              confirmLabel={t('profile.signOut')}
              perform={signOutOtherDevices}
            />
          </ListGroup>
          <Hint icon="shield-alert-outline">{t('devices.hint')}</Hint>
        </>
      )}
    </ScrollContent>
  );
}
