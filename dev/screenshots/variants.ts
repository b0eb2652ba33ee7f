import type {Language} from '../../src/i18n';

export interface Variant {
  name: string;
  language: Language;
  textScale: number;
  viewport: {width: number; height: number};
  insetTop: number;
  insetBottom: number;
}

const LARGE_PHONE = {viewport: {width: 390, height: 844}, insetTop: 47, insetBottom: 34};
const SMALL_PHONE = {viewport: {width: 320, height: 568}, insetTop: 20, insetBottom: 0};

/** Each variant is captured in light and in dark. */
export const VARIANTS: Variant[] = [
  {name: 'en-390', language: 'en', textScale: 1, ...LARGE_PHONE},
  {name: 'es-390', language: 'es', textScale: 1, ...LARGE_PHONE},
  {name: 'en-320', language: 'en', textScale: 1, ...SMALL_PHONE},
  {name: 'es-320', language: 'es', textScale: 1, ...SMALL_PHONE},
  {name: 'en-390-large-text', language: 'en', textScale: 2, ...LARGE_PHONE},
  {name: 'es-320-large-text', language: 'es', textScale: 2, ...SMALL_PHONE},
];
