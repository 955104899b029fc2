import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useMessaging } from '../hooks/useMessaging';
import type { MessageRowModel } from '../messageRows';

const LONG_PRESS_DELAY_MS = 300;

interface RowPressableProps {
  row: MessageRowModel;
  isMentioned: boolean;
  onSelect: () => void;
  className: string;
  children: ReactNode;
}

/** Selects `row` on a long press or an accessibility action. A press retries a failed operation. */
export function RowPressable({
  row: { entry, message, attachments, replyTo },
  isMentioned,
  onSelect,
  className,
  children,
}: RowPressableProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useMessaging();
  const hasControls = Boolean(
    message?.call ?? message?.components ?? replyTo ?? attachments?.length ?? message?.reactions,
  );
  return (
    <Pressable
      testID="message-row"
      accessibilityActions={[{ name: 'longpress', label: t('message.actions') }]}
      accessibilityHint={isMentioned ? t('mention.mentionsYou') : undefined}
      // As one accessibility element, the row would hide its controls from VoiceOver.
      accessible={!hasControls}
      onAccessibilityAction={onSelect}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onSelect}
      onPress={entry?.failure && (() => outbox.retry(entry.id))}
      className={clsx('active:bg-surface1', className)}
    >
      {hasControls && (
        <View
          accessible
          role="button"
          aria-label={t('message.actions')}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onSelect}
          className="pointer-events-none absolute end-0 top-0 h-touch w-touch"
        />
      )}
      {children}
    </Pressable>
  );
}
