export { useBriefNotifications } from './use-brief-notifications';
export { useBriefOpened } from './use-brief-opened';
export { useNotificationPermission } from './use-notification-permission';
