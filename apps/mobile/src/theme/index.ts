import colors from './colors.json';
import fonts from './fonts.json';

// The tokens are JSON so that tailwind.config.js and app.config.js read the same values.
export { colors, fonts };

export type ColorName = keyof typeof colors;
