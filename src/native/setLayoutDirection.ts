import { I18nManager } from 'react-native';
import type { LayoutDirection } from '@shared/i18n/DirectionContext';

/** The system stores both flags, and applies them to native views at the next launch. */
export function setLayoutDirection(direction: LayoutDirection): void {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
}
