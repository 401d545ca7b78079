import {
  createConnection,
  reconnectConnection,
  useAuthorizeConnection,
  useDeleteConnection,
  type Connection,
  type Portal,
} from '@portfolio-brief/api-client';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { parsePortalReturn, type StopReason } from './connect-flow.rules';

/** The server reads every account from the aggregator before it answers. */
const AUTHORIZATION_TIMEOUT_MS = 60_000;

type ConnectStep =
  | { name: 'opening' }
  | { name: 'portal'; portal: Portal }
  | { name: 'reading' }
  | { name: 'confirm'; connectionId: string }
  | { name: 'stopped'; reason: StopReason }
  | { name: 'failed'; error: unknown };

interface ConnectFlowOptions {
  /** Undefined for a new connection. */
  existingConnectionId: string | undefined;
  onReconnected: (connection: Connection) => void;
}

/** Deletes the pending connection when `connectionId` changes or the screen closes. */
function useDiscardOnExit(connectionId: string | undefined): (connectionId: string) => void {
  const { mutate: deleteConnection } = useDeleteConnection();
  const keptConnectionId = useRef<string>(undefined);
  useEffect(
    () => () => {
      if (connectionId !== undefined && connectionId !== keptConnectionId.current) {
        deleteConnection({ connectionId });
      }
    },
    [connectionId, deleteConnection],
  );
  return (id) => {
    keptConnectionId.current = id;
  };
}

export function useConnectFlow({ existingConnectionId, onReconnected }: ConnectFlowOptions) {
  const [stopReason, setStopReason] = useState<StopReason | null>(null);
  const {
    data: portal,
    error: portalError,
    mutate: requestPortal,
    reset: resetPortal,
  } = useMutation({
    mutationFn: () =>
      existingConnectionId ? reconnectConnection(existingConnectionId) : createConnection(),
  });
  const authorization = useAuthorizeConnection({
    request: { timeoutMs: AUTHORIZATION_TIMEOUT_MS },
  });
  const keepConnection = useDiscardOnExit(existingConnectionId ? undefined : portal?.connection_id);

  useEffect(() => requestPortal(), [requestPortal]);

  function stopFlow(reason: StopReason): void {
    setStopReason(reason);
    resetPortal();
  }

  function restartFlow(): void {
    setStopReason(null);
    authorization.reset();
    requestPortal();
  }

  function handlePortalReturn(connectionId: string, url: string): void {
    const result = parsePortalReturn(url);
    if (typeof result === 'string') {
      stopFlow(result);
    } else {
      const onSuccess = existingConnectionId ? onReconnected : undefined;
      authorization.mutate({ connectionId, data: result }, { onSuccess });
    }
  }

  function getStep(): ConnectStep {
    const error = portalError ?? authorization.error;
    if (stopReason) return { name: 'stopped', reason: stopReason };
    if (error) return { name: 'failed', error };
    if (!portal) return { name: 'opening' };
    if (authorization.isIdle) return { name: 'portal', portal };
    if (authorization.isPending || existingConnectionId) return { name: 'reading' };
    return { name: 'confirm', connectionId: portal.connection_id };
  }

  return { step: getStep(), stopFlow, restartFlow, handlePortalReturn, keepConnection };
}
