import { type ReactElement, useState } from 'react';
import { ListRow } from '@shared/components/ListRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useNotificationLevel } from '../hooks/useUnread';
import {
  levelIcons,
  NotificationLevelSheet,
  type NotificationTarget,
} from './NotificationLevelSheet';

/** A list row that names the level of `target` and opens its sheet. */
export function NotificationLevelRow({ target }: { target: NotificationTarget }): ReactElement {
  const { t } = useTranslation();
  const level = useNotificationLevel(target.id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={levelIcons[level ?? 'mentions']}
        label={t(`notificationLevel.titles.${target.type}`)}
        value={level && t(`notificationLevel.levels.${level}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NotificationLevelSheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
