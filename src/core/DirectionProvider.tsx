import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useDevice } from '@shared/device/DeviceContext';
import { DirectionContext } from '@shared/i18n/DirectionContext';
import { useTranslation } from '@shared/i18n/useTranslation';

/** Lays its children out in the direction of the current language, without a restart. */
export function DirectionProvider({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  const device = useDevice();
  const direction = i18n.dir(i18n.language);

  useEffect(() => device.setLayoutDirection(direction), [device, direction]);

  return (
    <DirectionContext value={direction}>
      <View style={{ flex: 1, direction }}>{children}</View>
    </DirectionContext>
  );
}
