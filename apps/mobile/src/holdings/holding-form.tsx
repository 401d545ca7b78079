import { Currency, type Holding } from '@portfolio-brief/api-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineNotice, useIsOffline } from '~/api';
import { CURRENCY_SYMBOLS, isKoreanMarket } from '~/format';
import { useAppNavigation } from '~/navigation';
import { Button, Footer, InlineError, ScreenScrollView, SegmentedControl } from '~/ui';

import { AmountField } from './amount-field';
import { DiscardChangesSheet } from './discard-changes-sheet';
import { PositionPreview } from './position-preview';
import { findManualHolding, getInstrumentCurrency, getQuantityUnit } from './position.rules';
import { useHoldingErrorMessage } from './use-holding-error-message';
import { useHoldingForm, type HoldingFormOptions } from './use-holding-form';
import { useSaveHolding } from './use-save-holding';

interface HoldingFormProps extends HoldingFormOptions, PropsWithChildren {
  /** The holdings that a new entry can merge into. */
  holdings?: readonly Holding[];
  /** While false, the form renders no fields and keeps its input. */
  isVisible?: boolean;
}

/** Adds or edits one holding. `children` appear above the fields. */
export function HoldingForm({
  holdings = [],
  isVisible = true,
  children,
  ...options
}: HoldingFormProps) {
  const { instrument, quote, rate } = options;
  const { t } = useTranslation(['holdings', 'common']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const getErrorMessage = useHoldingErrorMessage();
  // Holdings as they were on opening: a refetch after saving would preview the merge twice.
  const [{ initialHoldings, editedHolding }] = useState({
    initialHoldings: holdings,
    editedHolding: options.editedHolding,
  });
  const { form, position, costCurrency, isCostEmpty, isCostInitial, selectCostCurrency } =
    useHoldingForm(options);
  const { mutate, error, isPending, isSuccess } = useSaveHolding(instrument, editedHolding);

  // Navigates after the render that disables the discard confirmation.
  useEffect(() => {
    if (isSuccess && editedHolding) {
      navigation.goBack();
    } else if (isSuccess) {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }, [isSuccess, editedHolding, navigation]);

  const discardSheet = <DiscardChangesSheet hasChanges={form.formState.isDirty && !isSuccess} />;
  if (!isVisible) {
    return discardSheet;
  }

  const unit = getQuantityUnit(instrument.market);
  const latestPriceHint = isCostInitial && !editedHolding ? t('form.costIsLatestPrice') : undefined;
  const costCurrencySelector = (
    <SegmentedControl
      isCompact
      label={t('form.costCurrency')}
      options={Object.values(Currency).map((value) => ({
        value,
        label: CURRENCY_SYMBOLS[value],
        accessibilityLabel: t(`common:currencies.${value}`),
      }))}
      value={costCurrency}
      onChange={selectCostCurrency}
    />
  );

  return (
    <>
      <ScreenScrollView hasFooter>
        <OfflineNotice />
        {children}
        <View className="gap-5">
          <AmountField
            control={form.control}
            name="quantity"
            label={t(`form.quantity.${unit}`)}
            currency={unit === 'cash' ? getInstrumentCurrency(instrument) : undefined}
            autoFocus={!editedHolding && options.initialQuantity === undefined}
          />
          {unit !== 'cash' && (
            <AmountField
              control={form.control}
              name="cost"
              label={t(`form.cost.${unit}`)}
              currency={costCurrency}
              hint={isCostEmpty ? t('form.costIsEmpty') : latestPriceHint}
              trailing={isKoreanMarket(instrument.market) ? undefined : costCurrencySelector}
            />
          )}
          <PositionPreview
            instrument={instrument}
            quote={quote}
            rate={rate}
            position={position}
            heldHolding={findManualHolding(initialHoldings, instrument)}
          />
        </View>
      </ScreenScrollView>
      <Footer>
        {error && <InlineError message={getErrorMessage(error)} />}
        <Button
          label={t('common:save')}
          isLoading={isPending || isSuccess}
          disabled={position === undefined || isOffline}
          onPress={form.handleSubmit((values) => mutate({ position: values, isCostInitial }))}
        />
      </Footer>
      {discardSheet}
    </>
  );
}
