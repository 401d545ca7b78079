export { ConnectBrokerageScreen } from './connect-brokerage-screen';
export { useStaleConnectionIds, useSyncConnections } from './connection-hooks';
export { ConnectionNotices } from './connection-notices';
export { ConnectionsSection } from './connections-section';
export { HoldingConnectionCard } from './holding-connection-card';
