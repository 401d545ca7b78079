import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';

import { useColors, useThemeScheme } from '~/theme';

import { Icon } from './icon';
import { useRaisedBackgroundClass } from './screen';
import { MAX_FONT_SCALE, Text } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Only screen readers get the label. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const scheme = useThemeScheme();
  const backgroundClass = useRaisedBackgroundClass();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-accent' : 'border-transparent';

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold" tone="secondary">
          {label}
        </Text>
      )}
      <View
        className={`min-h-[52px] flex-row items-center gap-2 rounded-input border pl-3.5 pr-1 ${error ? 'border-danger bg-card' : `${borderClass} ${backgroundClass}`}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          className="min-w-0 flex-1 self-stretch py-3 font-regular text-[17px] text-foreground"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <InlineError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function InlineError({ message }: { message: string }) {
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={14} tone="danger" />
      <Text variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
