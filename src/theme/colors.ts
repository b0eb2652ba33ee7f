export type Tone = 'success' | 'info' | 'warning' | 'error' | 'neutral';

export interface Theme {
  isDark: boolean;
  colors: {
    /** The backdrop's gradient from top to bottom. */
    skyTop: string;
    skyMiddle: string;
    background: string;
    card: string;
    /** A recessed area on a card, such as a diagram or the track of a bar. */
    inset: string;
    text: string;
    secondaryText: string;
    divider: string;
    inputBorder: string;
    primary: string;
    onPrimary: string;
    scrim: string;
  };
  tones: Record<Tone, {text: string; tint: string}>;
  illustration: Record<
    'farHill' | 'nearHill' | 'house' | 'land' | 'road' | 'park' | 'water',
    string
  >;
  shadows: {card: string; floating: string};
}

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {
    isDark: false,
    colors: {
      skyTop: '#BEDFFD',
      skyMiddle: '#DFEEFD',
      background: '#F7F9FD',
      card: '#FFFFFF',
      inset: '#EDF1F6',
      text: '#1A202C',
      secondaryText: '#4A5568',
      divider: '#E2E8F0',
      inputBorder: '#7C8899',
      primary: '#1B7A38',
      onPrimary: '#FFFFFF',
      scrim: 'rgba(11, 18, 32, 0.55)',
    },
    tones: {
      success: {text: '#1B7A38', tint: '#E6F6EB'},
      info: {text: '#0B5CAD', tint: '#E5F0FC'},
      warning: {text: '#9A4A00', tint: '#FFF2DF'},
      error: {text: '#B42318', tint: '#FDECEA'},
      neutral: {text: '#4A5568', tint: '#EDF1F6'},
    },
    illustration: {
      farHill: '#D6E8FB',
      nearHill: '#C2DDFA',
      house: '#B5D5F7',
      land: '#E7EFE6',
      road: '#FFFFFF',
      park: '#CDE8CF',
      water: '#C2DDFA',
    },
    shadows: {
      card: '0 2px 10px rgba(26, 60, 110, 0.08)',
      floating: '0 6px 20px rgba(26, 60, 110, 0.2)',
    },
  },
  dark: {
    isDark: true,
    colors: {
      skyTop: '#0B1220',
      skyMiddle: '#0B1220',
      background: '#0B1220',
      card: '#151E2E',
      inset: '#222E42',
      text: '#E8EDF5',
      secondaryText: '#B4C0D0',
      divider: '#273449',
      inputBorder: '#7C8899',
      primary: '#4CD471',
      onPrimary: '#06210F',
      scrim: 'rgba(0, 0, 0, 0.65)',
    },
    tones: {
      success: {text: '#6EE08F', tint: '#16332A'},
      info: {text: '#8CC2FF', tint: '#162C49'},
      warning: {text: '#FFC069', tint: '#382B18'},
      error: {text: '#FF9C92', tint: '#3B1F24'},
      neutral: {text: '#B4C0D0', tint: '#222E42'},
    },
    illustration: {
      farHill: '#0B1220',
      nearHill: '#0B1220',
      house: '#0B1220',
      land: '#1B2738',
      road: '#2E3D55',
      park: '#1A3A2E',
      water: '#18355A',
    },
    shadows: {
      card: '0 2px 10px rgba(0, 0, 0, 0.2)',
      floating: '0 6px 20px rgba(0, 0, 0, 0.6)',
    },
  },
};
