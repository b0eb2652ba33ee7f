export {THEMES, type Theme, type Tone} from './colors';
export {opacity, radius, sizes, spacing, typography, type TextVariant} from './metrics';
export {ThemeProvider, useTheme} from './ThemeProvider';
