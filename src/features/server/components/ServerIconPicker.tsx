import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PicturePicker, type PicturePickerProps } from '@shared/components/PicturePicker';

export function ServerIconPicker(props: Omit<PicturePickerProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return <PicturePicker {...props} label={t('serverIcon.choose')} />;
}
