// Apple and Google prescribe the colours of their sign-in buttons.
export const PROVIDER_BUTTON_COLORS = {
  apple: {
    light: { fill: '#000000', border: '#000000', text: '#FFFFFF' },
    dark: { fill: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
    dark: { fill: '#131314', border: '#8E918F', text: '#E3E3E3' },
  },
};

export const GOOGLE_LOGO_COLORS = {
  red: '#EA4335',
  yellow: '#FBBC05',
  green: '#34A853',
  blue: '#4285F4',
};
