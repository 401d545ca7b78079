import { askCopy } from '~/ask/ask-copy';
import { authCopy } from '~/auth/auth-copy';
import { briefsCopy } from '~/briefs/briefs-copy';
import { brokerageCopy } from '~/brokerage/brokerage-copy';
import { figuresCopy } from '~/figures/figures-copy';
import { holdingsCopy } from '~/holdings/holdings-copy';
import { importsCopy } from '~/imports/imports-copy';
import { notesCopy } from '~/notes/notes-copy';
import { notificationsCopy } from '~/notifications/notifications-copy';
import { playerCopy } from '~/player/player-copy';
import { portfolioCopy } from '~/portfolio/portfolio-copy';
import { reviewCopy } from '~/review/review-copy';
import { settingsCopy } from '~/settings/settings-copy';

import { commonCopy } from './common-copy';

/** Every translation namespace, with its English and Korean text. */
export const COPY_BY_NAMESPACE = {
  ask: askCopy,
  auth: authCopy,
  briefs: briefsCopy,
  brokerage: brokerageCopy,
  common: commonCopy,
  figures: figuresCopy,
  holdings: holdingsCopy,
  imports: importsCopy,
  notes: notesCopy,
  notifications: notificationsCopy,
  player: playerCopy,
  portfolio: portfolioCopy,
  review: reviewCopy,
  settings: settingsCopy,
};

type CopyByNamespace = typeof COPY_BY_NAMESPACE;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof CopyByNamespace]: CopyByNamespace[Namespace]['en'] };
  }
}
