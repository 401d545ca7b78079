import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const VARIANTS = {
  display: { sizeClass: 'text-display tracking-[-0.8px]', weight: 'bold' },
  title: { sizeClass: 'text-title tracking-[-0.5px]', weight: 'bold' },
  headline: { sizeClass: 'text-headline tracking-[-0.3px]', weight: 'bold' },
  heading: { sizeClass: 'text-heading', weight: 'semibold' },
  reading: { sizeClass: 'text-reading', weight: 'regular' },
  body: { sizeClass: 'text-body', weight: 'regular' },
  caption: { sizeClass: 'text-caption', weight: 'regular' },
  tag: { sizeClass: 'text-tag', weight: 'semibold' },
} as const;

const TONE_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  accent: 'text-accent',
  gain: 'text-gain',
  loss: 'text-loss',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
  white: 'text-white',
  onBrand: 'text-on-brand',
};

const WEIGHT_CLASSES = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export const MAX_FONT_SCALE = 2;

export type Tone = keyof typeof TONE_CLASSES;

interface SpanProps extends NativeTextProps {
  tone?: Tone;
  weight?: keyof typeof WEIGHT_CLASSES;
  /** Use tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
}

interface TextProps extends SpanProps {
  variant?: keyof typeof VARIANTS;
}

/** A run inside a `Text`. It inherits whatever it does not set. */
export function Span({ tone, weight, isNumeric, className, style, ...props }: SpanProps) {
  const classNames = [tone && TONE_CLASSES[tone], weight && WEIGHT_CLASSES[weight], className];
  return (
    <NativeText
      className={classNames.filter(Boolean).join(' ')}
      style={[isNumeric && TABULAR_STYLE, style]}
      {...props}
    />
  );
}

export function Text({ variant = 'body', tone, weight, className = '', ...props }: TextProps) {
  return (
    <Span
      tone={tone ?? 'foreground'}
      weight={weight ?? VARIANTS[variant].weight}
      className={`${VARIANTS[variant].sizeClass} ${className}`}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
