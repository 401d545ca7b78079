import type { Brief } from '@portfolio-brief/api-client';
import { useEffect, useEffectEvent } from 'react';

import { createNotificationId } from './notification-plan.rules';
import { markAsSeen } from './seen-briefs';
import { useNotificationPermission } from './use-notification-permission';

/** When the user opens a brief of their own, cancels its notification and requests permission. */
export function useBriefOpened(brief: Brief): void {
  const { requestOnce } = useNotificationPermission();

  const handleOpen = useEffectEvent(() => {
    if (brief.user_id === null) return;
    markAsSeen(createNotificationId({ type: brief.type, slotDate: brief.slot_date }));
    requestOnce();
  });

  useEffect(() => handleOpen(), [brief.id]);
}
