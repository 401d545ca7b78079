import type { Source } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/services';
import { showToast } from '~/ui';

export function useOpenSource(): (source: Source) => void {
  const { t } = useTranslation('figures');
  const { linkOpener } = useServices();
  return (source) => void linkOpener.openUrl(source.url).catch(() => showToast(t('linkFailed')));
}
