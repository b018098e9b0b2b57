const { COLORS, RADII } = require('./constants/theme');

// ThemeScope assigns the variables, so one class serves both colour schemes.
const colors = Object.keys(COLORS.light).map((name) => [name, `var(--color-${name})`]);
const radii = Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,dev}/**/*.tsx'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: Object.fromEntries(colors),
    extend: { borderRadius: Object.fromEntries(radii) },
  },
};
