import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { DetailRow } from '@shared/components/DetailRow';
import { IconButton } from '@shared/components/IconButton';
import { LevelMeter } from '@shared/components/LevelMeter';
import { IconTile } from '@shared/components/Tile';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useDeviceActions } from '../../../hooks/useDevices';

export function DeviceRow({ device }: { device: Schemas['Device'] }): ReactElement {
  const { t } = useTranslation();
  const { signOutDevice } = useDeviceActions();
  const { id, isCurrent, lastActiveAt } = device;
  const name = device.name || t('devices.unnamed');

  return (
    <DetailRow
      leading={<IconTile icon="cellphone" color={isCurrent ? 'blue' : 'slate'} size={44} />}
      title={name}
      description={
        isCurrent
          ? t('devices.activeNow')
          : t('devices.lastActive', { time: formatDayAndTime(t, lastActiveAt) })
      }
      descriptionColor={isCurrent ? 'statusActive' : 'textTertiary'}
      trailing={
        !isCurrent && (
          <ConfirmedAction
            icon="logout"
            title={t('devices.signOutTitle', { name })}
            description={t('devices.signOutDescription')}
            confirmLabel={t('profile.signOut')}
            perform={() => signOutDevice(id)}
          >
            {(askConfirmation, isPending) =>
              isPending ? (
                <LevelMeter />
              ) : (
                <IconButton
                  icon="logout"
                  label={t('devices.signOutDevice', { name })}
                  color="danger"
                  onPress={askConfirmation}
                  className="bg-surface2"
                />
              )
            }
          </ConfirmedAction>
        )
      }
    />
  );
}
