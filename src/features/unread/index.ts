export { NotificationLevelButton } from './components/NotificationLevelButton';
export { NotificationLevelRow } from './components/NotificationLevelRow';
export { UnreadBadge } from './components/UnreadBadge';
export { describeUnread } from './describeUnread';
export { type UnreadBoundary, useMarkRead, useUnreadBoundary } from './hooks/useReadTracking';
export { useChannelsUnread, useNotificationLevel, useServerUnread } from './hooks/useUnread';
export { useUnreadEvents } from './hooks/useUnreadEvents';
export { persistedUnreadQuery } from './services/UnreadCache';
