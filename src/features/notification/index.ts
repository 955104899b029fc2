export { useNotifications } from './hooks/useNotifications';
