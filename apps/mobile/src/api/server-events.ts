import type { BriefType } from '@portfolio-brief/api-client';
import { useEffect } from 'react';

export type ServerEvent =
  | { type: 'connected' }
  | { type: 'quotes.updated' }
  | { type: 'holdings.changed' }
  | { type: 'brief.ready'; brief_id: string; brief_type: BriefType; slot_date: string }
  | { type: 'audio.ready'; brief_id: string }
  | { type: 'review.ready' }
  | { type: 'connection.changed' };

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

const listeners = new Set<(event: ServerEvent) => void>();

export function dispatchServerEvent(event: ServerEvent): void {
  listeners.forEach((listener) => listener(event));
}

function hasType<Type>(event: ServerEvent, type: Type): event is EventOfType<Type> {
  return event.type === type;
}

export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handleEvent: (event: EventOfType<Type>) => void,
): void {
  useEffect(() => {
    function listener(event: ServerEvent) {
      if (hasType(event, type)) {
        handleEvent(event);
      }
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }, [type, handleEvent]);
}
