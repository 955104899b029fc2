import type { ReactElement } from 'react';
import { useTranslation } from '@shared/i18n/useTranslation';
import { DangerTile, StateView } from './StateView';

/** Replaces an editor whose subject was deleted or became inaccessible. */
export function MissingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      illustration={<DangerTile icon="lock" />}
      title={t('common.unavailable')}
      description={t('errors.not_found')}
    />
  );
}
