import { authCopy } from '~/auth/auth-copy';
import { portfolioCopy } from '~/portfolio/portfolio-copy';

import { commonCopy } from './common-copy';

/** Every translation namespace, with its English and Korean text. */
export const COPY_BY_NAMESPACE = {
  auth: authCopy,
  common: commonCopy,
  portfolio: portfolioCopy,
};

type CopyByNamespace = typeof COPY_BY_NAMESPACE;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof CopyByNamespace]: CopyByNamespace[Namespace]['en'] };
  }
}
