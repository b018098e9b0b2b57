/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,dev}/**/*.tsx'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
};
