import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '~/navigation';
import { ConfirmSheet } from '~/ui';

/** While `hasChanges`, asks before any navigation that would remove the screen. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation('holdings');
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  // An unfocused screen must not block the navigation that follows a save on the focused one.
  const isFocused = useIsFocused();
  usePreventRemove(hasChanges && isFocused, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== undefined}
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepEditing')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
