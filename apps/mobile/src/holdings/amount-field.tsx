import type { Currency } from '@portfolio-brief/api-client';
import type { ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CURRENCY_SYMBOLS } from '~/format';
import { Text, TextField } from '~/ui';

import type { FieldErrorKey, HoldingFormValues } from './holding-form.schema';
import type { Position } from './position.rules';

const MAX_TEXT_LENGTH = 40;

interface AmountFieldProps extends ComponentProps<typeof TextField> {
  control: Control<HoldingFormValues, unknown, Position>;
  name: 'quantity' | 'cost';
  currency?: Currency;
}

export function AmountField({ control, name, currency, ...textFieldProps }: AmountFieldProps) {
  const { t } = useTranslation('holdings');
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.message as FieldErrorKey | undefined;

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={errorKey && t(`fieldErrors.${errorKey}`)}
      leading={
        currency && (
          <Text variant="reading" tone="secondary">
            {CURRENCY_SYMBOLS[currency]}
          </Text>
        )
      }
      {...textFieldProps}
    />
  );
}
