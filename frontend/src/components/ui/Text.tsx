import clsx from 'clsx';
import { memo } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const COLORS = {
  ink: 'text-ink',
  label: 'text-label',
  muted: 'text-muted',
  'brand-ink': 'text-brand-ink',
  'on-brand': 'text-on-brand',
  positive: 'text-positive',
  negative: 'text-negative',
  'caution-ink': 'text-caution-ink',
};
export type TextColor = keyof typeof COLORS;

const VARIANTS = {
  title: ['text-[28px] leading-[34px] font-extrabold tracking-[-0.7px]', 'ink'],
  heading: ['text-[18px] leading-[24px] font-extrabold tracking-[-0.3px]', 'ink'],
  figure: ['text-[30px] leading-[36px] font-extrabold tracking-[-0.8px]', 'ink'],
  metric: ['text-[20px] leading-[26px] font-extrabold tracking-[-0.4px]', 'ink'],
  amount: ['text-[15px] leading-[20px] font-extrabold', 'ink'],
  strong: ['text-[15px] leading-[20px] font-bold', 'ink'],
  value: ['text-[16px] leading-[22px]', 'ink'],
  body: ['text-[14px] leading-[20px]', 'label'],
  label: ['text-[13px] leading-[18px] font-bold', 'label'],
  hint: ['text-[12px] leading-[17px]', 'muted'],
  caption: ['text-[11px] leading-[15px] font-bold', 'muted'],
  eyebrow: ['text-[11px] leading-[15px] font-extrabold uppercase tracking-[1.1px]', 'muted'],
} satisfies Record<string, [classes: string, color: TextColor]>;

const FIGURES = new Set(['figure', 'metric', 'amount']);
// These are large already. At twice the size, an amount would break across lines.
const LARGEST = new Set(['title', 'figure']);
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  /** Makes the text a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  /** Lines digits up in columns; figures do so by themselves. */
  tabular?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  level,
  tabular,
  className,
  style,
  ...props
}: TextProps) {
  const [classes, usualColor] = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST.has(variant) ? 1.4 : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      className={clsx(classes, COLORS[color ?? usualColor], className)}
      style={[(tabular ?? FIGURES.has(variant)) && TABULAR, style]}
      {...props}
    />
  );
});
