import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { durationsMs, radii, shadows } from '@shared/theme/tokens';
import { createRequiredContext } from '@shared/utils/createRequiredContext';
import { Icon } from './Icon';
import { Text } from './Text';

const toneIcons = {
  success: { name: 'check-circle', color: 'primary' },
  notice: { name: 'bell', color: 'primary' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

type ToastTone = keyof typeof toneIcons;
type ShowToast = (text: string, tone?: ToastTone) => void;

interface Toast {
  id: number;
  text: string;
  tone: ToastTone;
}

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const bottom = Math.max(useFloatingBarInset(), keyboardHeight);

  const showToast = useCallback<ShowToast>((text, tone = 'success') => {
    AccessibilityInfo.announceForAccessibility(text);
    setToast(previous => ({ id: (previous?.id ?? 0) + 1, text, tone }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={durationsMs.toast}
          onDismiss={() => {
            setToast(null);
          }}
          wrapperStyle={{ bottom, paddingBottom: 0, paddingHorizontal: 8, pointerEvents: 'none' }}
          style={{ borderRadius: radii.card, boxShadow: shadows.floating, pointerEvents: 'none' }}
        >
          <View className="flex-row items-center gap-3">
            <Icon {...toneIcons[toast.tone]} />
            <Text variant="label" numberOfLines={4} className="flex-1">
              {toast.text}
            </Text>
          </View>
        </Snackbar>
      )}
    </ToastContext>
  );
}
