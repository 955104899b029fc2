const { colors, radii, sizes } = require('./src/shared/theme/tokens');

function convertToPixels(tokens) {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, `${value}px`]));
}

module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: convertToPixels(radii), spacing: convertToPixels(sizes) },
  },
};
