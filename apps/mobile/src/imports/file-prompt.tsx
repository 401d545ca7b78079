import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { OfflineNotice, useIsOffline } from '~/api';
import {
  Banner,
  Button,
  EmptyState,
  Footer,
  ListCard,
  ListRow,
  ScreenScrollView,
  SectionHeader,
  Tag,
} from '~/ui';

const COLUMNS = ['symbol', 'quantity', 'cost'] as const;

interface FilePromptProps {
  isReading: boolean;
  errorMessage: string | undefined;
  onPick: () => void;
}

export function FilePrompt({ isReading, errorMessage, onPick }: FilePromptProps) {
  const { t } = useTranslation('imports');
  const isOffline = useIsOffline();
  const pickLabel = errorMessage === undefined ? t('pick') : t('pickAnother');
  return (
    <>
      <ScreenScrollView hasFooter>
        <OfflineNotice />
        {errorMessage !== undefined && (
          <Banner tone="danger" icon={CircleAlert} message={errorMessage} />
        )}
        <EmptyState
          icon={FileSpreadsheet}
          title={t('prompt.title')}
          message={t('prompt.message')}
        />
        <SectionHeader title={t('prompt.columnsTitle')} />
        <ListCard>
          {COLUMNS.map((column) => (
            <ListRow
              key={column}
              title={t(`prompt.columns.${column}.title`)}
              subtitle={t(`prompt.columns.${column}.examples`)}
              tags={column === 'cost' && <Tag label={t('prompt.optional')} />}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
      <Footer>
        <Button
          label={isReading ? t('reading') : pickLabel}
          isLoading={isReading}
          disabled={isOffline}
          onPress={onPick}
        />
      </Footer>
    </>
  );
}
