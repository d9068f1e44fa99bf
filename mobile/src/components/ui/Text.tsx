import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ColorToken } from '../../theme';

const VARIANTS = {
  figure: { className: 'text-figure', weight: 'semibold', maxScale: 1.3 },
  display: { className: 'text-display', weight: 'semibold', maxScale: 1.5 },
  title: { className: 'text-title', weight: 'semibold', maxScale: 1.6 },
  heading: { className: 'text-heading', weight: 'semibold', maxScale: 1.8 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  small: { className: 'text-small', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxScale: 2 },
} as const;

const WEIGHT_CLASSES = { regular: 'font-inter', medium: 'font-inter-medium', semibold: 'font-inter-semibold' };

interface TextAppearance {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorToken;
}

export type TextProps = NativeTextProps & TextAppearance;

const ParentAppearanceContext = createContext<TextAppearance>({});

/** Nested text inherits its parent's appearance. `className` is for layout only. */
export function Text({ variant, weight, color, className = '', style, ...props }: TextProps): ReactElement {
  const parent = use(ParentAppearanceContext);
  const appearance = {
    variant: variant ?? parent.variant ?? 'body',
    weight: weight ?? parent.weight,
    color: color ?? parent.color ?? 'foreground',
  };
  const preset = VARIANTS[appearance.variant];
  return (
    <ParentAppearanceContext value={appearance}>
      <NativeText
        className={`${preset.className} ${WEIGHT_CLASSES[appearance.weight ?? preset.weight]} ${className}`}
        style={[{ color: colors[appearance.color] }, style]}
        maxFontSizeMultiplier={preset.maxScale}
        {...props}
      />
    </ParentAppearanceContext>
  );
}
