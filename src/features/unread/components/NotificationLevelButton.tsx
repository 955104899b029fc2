import { type ReactElement, useState } from 'react';
import { IconButton } from '@shared/components/IconButton';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ColorToken } from '@shared/theme/tokens';
import { useNotificationLevel } from '../hooks/useUnread';
import {
  levelIcons,
  NotificationLevelSheet,
  type NotificationTarget,
} from './NotificationLevelSheet';

interface NotificationLevelButtonProps {
  target: NotificationTarget;
  color?: ColorToken;
  className?: string;
}

/** A bell that shows the level of `target` and opens its sheet. */
export function NotificationLevelButton({
  target,
  ...appearance
}: NotificationLevelButtonProps): ReactElement {
  const { t } = useTranslation();
  const level = useNotificationLevel(target.id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        {...appearance}
        icon={levelIcons[level ?? 'mentions']}
        label={t(`notificationLevel.titles.${target.type}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NotificationLevelSheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
