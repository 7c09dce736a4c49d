import { colors, type ColorName } from '.';

function calculateLuminance(name: ColorName): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(colors[name].slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(lighter: ColorName, darker: ColorName): number {
  return (calculateLuminance(lighter) + 0.05) / (calculateLuminance(darker) + 0.05);
}

const TEXT_COLORS: ColorName[] = [
  'foreground',
  'muted',
  'accent',
  'warning',
  'danger',
  'success',
  'info',
  'protein',
  'carbs',
  'fat',
];

it.each(TEXT_COLORS)('gives %s text a contrast of 4.5 on the lightest surface', (name) => {
  expect(calculateContrast(name, 'rule')).toBeGreaterThanOrEqual(4.5);
});

it.each<ColorName>(['accent', 'foreground', 'warning'])(
  'gives dark text a contrast of 4.5 on a %s fill',
  (name) => {
    expect(calculateContrast(name, 'on-accent')).toBeGreaterThanOrEqual(4.5);
  },
);

it('gives control outlines a contrast of 3 on a card', () => {
  expect(calculateContrast('outline', 'card')).toBeGreaterThanOrEqual(3);
});
