import { reviewCopy } from '~/review/review-copy';
import { authCopy } from '~/auth/auth-copy';
import { briefsCopy } from '~/briefs/briefs-copy';
import { figuresCopy } from '~/figures/figures-copy';
import { importsCopy } from '~/imports/imports-copy';
import { notificationsCopy } from '~/notifications/notifications-copy';
import { playerCopy } from '~/player/player-copy';
import { portfolioCopy } from '~/portfolio/portfolio-copy';

import { commonCopy } from './common-copy';

/** Every translation namespace, with its English and Korean text. */
export const COPY_BY_NAMESPACE = {
  auth: authCopy,
  briefs: briefsCopy,
  common: commonCopy,
  figures: figuresCopy,
  imports: importsCopy,
  notifications: notificationsCopy,
  player: playerCopy,
  portfolio: portfolioCopy,
  review: reviewCopy,
};

type CopyByNamespace = typeof COPY_BY_NAMESPACE;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof CopyByNamespace]: CopyByNamespace[Namespace]['en'] };
  }
}
