export type { AudioCache } from './audio-cache';
export type { AudioPlayer, AudioTrack, PlaybackStatus } from './audio-player';
export type { AuthBrowser, AuthorizationGrant, AuthorizationRequest } from './auth-browser';
export type { FileExchange, PickedFile } from './file-exchange';
export type { Haptics } from './haptics';
export { isHttpUrl, type LinkOpener } from './link-opener';
export type { NetworkMonitor } from './network-monitor';
export type { PortalViewProps } from './portal-view';
export type {
  NotificationPermission,
  PushGateway,
  PushNotification,
  ScheduledNotification,
} from './push-gateway';
export type { ServerConnection, ServerSocket, ServerSocketHandlers } from './server-connection';
export { ServicesProvider, useServices, type Services } from './services-context';
export type { Unsubscribe } from './subscription';
export type { TokenStore } from './token-store';
