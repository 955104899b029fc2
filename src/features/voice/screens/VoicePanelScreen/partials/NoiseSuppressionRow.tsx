import type { ReactElement } from 'react';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useNoiseSuppression } from '../../../hooks/useNoiseSuppression';

export function NoiseSuppressionRow(): ReactElement {
  const { t } = useTranslation();
  const { canToggleNoiseSuppression } = useDevice().webRtc;
  const [isEnabled, setIsEnabled] = useNoiseSuppression();
  const label = t('voice.noiseSuppression');
  return (
    <ListGroup isNested>
      {canToggleNoiseSuppression ? (
        <SwitchRow
          icon="waveform"
          label={label}
          description={t('voice.noiseSuppressionDescription')}
          value={isEnabled}
          onChange={setIsEnabled}
        />
      ) : (
        <ListRow icon="waveform" label={label} value={t('voice.alwaysOn')} />
      )}
    </ListGroup>
  );
}
