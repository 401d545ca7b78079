import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '~/ui';

import { ConfirmPositions } from './confirm-positions';
import { FilePrompt } from './file-prompt';
import { useCsvImport } from './use-csv-import';

export function ImportHoldingsScreen() {
  const { t } = useTranslation('imports');
  const csvImport = useCsvImport();
  const { preview, errorMessage, pickFile } = csvImport;

  if (preview === undefined) {
    return (
      <Screen>
        <Header title={t('title')} leading="close" />
        <FilePrompt isReading={csvImport.isReading} errorMessage={errorMessage} onPick={pickFile} />
      </Screen>
    );
  }

  const skippedCount = preview.skipped_rows.length;
  const caption = skippedCount > 0 ? t('skippedCaption', { count: skippedCount }) : t('notSaved');
  return (
    <Screen>
      <Header title={t('confirmTitle')} />
      <ConfirmPositions
        source={{ icon: FileSpreadsheet, title: preview.fileName, caption }}
        positions={preview.positions}
        skippedRows={preview.skipped_rows}
        missingHoldings={preview.missing_holdings}
        overlapChoices={['replace', 'add']}
        isSubmitting={csvImport.isImporting}
        errorMessage={errorMessage}
        emptyAction={{ label: t('pickAnother'), onPress: pickFile }}
        onConfirm={(selection) => csvImport.confirmImport({ preview, selection })}
      />
    </Screen>
  );
}
