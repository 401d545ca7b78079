import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { InlineError } from './text-field';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  /** Shown inside the sheet, because a toast would be behind it. */
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a destructive action. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <Text tone="secondary" className="pb-2">
        {message}
      </Text>
      {errorMessage ? <InlineError message={errorMessage} /> : null}
      <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
