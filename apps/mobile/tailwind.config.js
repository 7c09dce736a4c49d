const path = require('node:path');
const colors = require('./src/theme/colors.json');
const fonts = require('./src/theme/fonts.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    // NativeWind's native preset extends fontFamily with system fonts, which only another extension overrides.
    extend: { fontFamily: fonts },
  },
};
