import type {TextStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, gap: 12, gutter: 14, lg: 16, xl: 20, xxl: 32} as const;

export const radius = {control: 12, card: 20, sheet: 24, pill: 999} as const;

export const sizes = {
  touchTarget: 48,
  primaryButton: 52,
  tabBar: 60,
  maxContentWidth: 600,
} as const;

export const opacity = {pressed: 0.7, disabled: 0.45} as const;

export const typography = {
  display: {fontSize: 34, lineHeight: 41, fontWeight: '800'},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '800'},
  heading: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  strong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 21},
  caption: {fontSize: 13, lineHeight: 18},
  label: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
