import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  return text => {
    device.clipboard.writeText(text).then(
      () => {
        device.triggerHaptic('success');
        showToast(t('common.copied'));
      },
      () => {
        showToast(t('common.copyFailed'), 'error');
      },
    );
  };
}
