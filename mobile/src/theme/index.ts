import { Easing } from 'react-native-reanimated';
import colors from './colors.json';

export { colors };
export type ColorToken = keyof typeof colors;

/** Fill and content pairs for badges, tiles and alerts. Each has a contrast of at least 4.5. */
export const TONES = {
  neutral: { fill: 'surface', content: 'secondary' },
  plain: { fill: 'background', content: 'foreground' },
  dark: { fill: 'foreground', content: 'inverse' },
  primary: { fill: 'primary', content: 'foreground' },
  tint: { fill: 'primary-tint', content: 'primary-text' },
  success: { fill: 'success-tint', content: 'success' },
  warning: { fill: 'warning-tint', content: 'warning' },
  danger: { fill: 'danger-tint', content: 'danger' },
  info: { fill: 'info-tint', content: 'info' },
  teal: { fill: 'teal-tint', content: 'teal' },
  plum: { fill: 'plum-tint', content: 'plum' },
} satisfies Record<string, { fill: ColorToken; content: ColorToken }>;
export type Tone = keyof typeof TONES;

/** `boxShadow` values, which draw alike on iOS and Android. */
export const SHADOWS = {
  control: '0 4px 12px rgba(6, 7, 7, 0.07)',
  floating: '0 8px 24px rgba(6, 7, 7, 0.12)',
  primary: '0 6px 16px rgba(222, 222, 15, 0.35)',
};

export const PAGE_INSET = 20;

const EASE_OUT = Easing.bezier(0.23, 1, 0.32, 1);

/** Configurations for `withTiming`, which skips to the end value under Reduce Motion. */
export const MOTION = {
  press: { duration: 100, easing: EASE_OUT },
  transition: { duration: 200, easing: EASE_OUT },
  sheet: { duration: 300, easing: EASE_OUT },
  figure: { duration: 600, easing: EASE_OUT },
};
