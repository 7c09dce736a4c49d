import type { Food } from '@aplomb/catalog';

import { FOOD_GROUP_LAYERS } from './food-group-layers';
import { createEllipsePath as ellipse, type Layer } from './geometry';
import { fillBase, fillDetail, strokeBase, strokeDetail } from './glyph-layers';
import type { PaletteName } from './palette';

const TOP_LEAF = fillBase('leaf', 'M16 9C15 5 18 2 22 2C22 6 20 9 16 9Z');

function drawRoundFruit(color: PaletteName): Layer[] {
  return [fillBase(color, ellipse(16, 18, 11, 10.5)), TOP_LEAF, strokeDetail(color, 'M9 17Q9.5 13 13 12')];
}

function drawBerries(color: PaletteName): Layer[] {
  return [
    fillBase(color, ellipse(9.5, 21.5, 6) + ellipse(22.5, 21.5, 6) + ellipse(16, 11, 6)),
    fillDetail(color, ellipse(8, 20, 1.5) + ellipse(21, 20, 1.5) + ellipse(14.5, 9.5, 1.5)),
  ];
}

function drawSlice(rim: PaletteName, flesh: PaletteName): Layer[] {
  return [
    fillBase(rim, ellipse(16, 16, 12.5)),
    fillDetail(flesh, ellipse(16, 16, 10.3)),
    strokeBase(rim, 'M16 9V12.5M16 19.5V23M10 12.5L13 14.3M19 17.7L22 19.5M22 12.5L19 14.3M13 17.7L10 19.5'),
  ];
}

function drawBowl(color: PaletteName): Layer[] {
  return [
    fillBase(color, 'M5 17C5 4 27 4 27 17Z'),
    strokeDetail(color, 'M10 14Q12 11 15 13M17 10.5Q20 10 22 14', 1.3),
    fillDetail('slate', 'M3 16H29C29 22 25 26 21 27V28.5H11V27C7 26 3 22 3 16Z'),
  ];
}

function drawGlass(color: PaletteName): Layer[] {
  return [fillBase('glass', 'M7.5 4H24.5L22 29H10Z'), fillBase(color, 'M9.7 10H22.3L20.6 27.4H11.4Z')];
}

/** Common foods that their group's glyph would misrepresent. The first pattern that matches a food's id applies. */
const FOOD_GLYPHS: readonly { idPattern: RegExp; layers: readonly Layer[] }[] = [
  {
    idPattern: /^banana$|^plantain/,
    layers: [
      fillBase('yellow', 'M3 21C12 23 21 17 22 6L26 6C31 19 20 32 4 25Z'),
      strokeBase('golden', 'M8 24Q22 24 25 11', 1.1),
      strokeBase('brown', 'M24 6L24 3', 2.6),
    ],
  },
  { idPattern: /^apple$/, layers: drawRoundFruit('red') },
  { idPattern: /^(orange|clementine|grapefruit|apricot|peach|nectarine)$/, layers: drawRoundFruit('orange') },
  { idPattern: /^mango$/, layers: drawRoundFruit('mango') },
  {
    idPattern: /^pear$/,
    layers: [
      fillBase('lightGreen', 'M16 7C21 7 20 13 23 17C28 24 22 30 16 30C10 30 4 24 9 17C12 13 11 7 16 7Z'),
      TOP_LEAF,
    ],
  },
  {
    idPattern: /^strawberries$/,
    layers: [
      fillBase('red', 'M16 29C8 25 4 16 6.5 11C10 6 22 6 25.5 11C28 16 24 25 16 29Z'),
      fillBase('leaf', 'M8 7L14 6.5L16 2.5L18 6.5L24 7L19.5 11L16 9.5L12.5 11Z'),
      fillBase(
        'cream',
        ellipse(11, 16, 0.9) +
          ellipse(16, 15, 0.9) +
          ellipse(21, 16, 0.9) +
          ellipse(13.5, 21, 0.9) +
          ellipse(18.5, 21, 0.9),
      ),
    ],
  },
  { idPattern: /^(blueberries|blackberries|blackcurrants|grapes)$/, layers: drawBerries('blueberry') },
  { idPattern: /^(raspberries|redcurrants|cherries)$/, layers: drawBerries('raspberry') },
  { idPattern: /^lemon$/, layers: drawSlice('yellow', 'yellow') },
  { idPattern: /^lime$/, layers: drawSlice('leaf', 'lightGreen') },
  { idPattern: /^kiwi$/, layers: drawSlice('brown', 'leaf') },
  { idPattern: /^(cucumber|courgette)/, layers: drawSlice('cucumber', 'cucumber') },
  {
    idPattern: /^avocado$/,
    layers: [
      fillBase('avocado', 'M16 2C22 2 22 10 25 16C29 24 23 30 16 30C9 30 3 24 7 16C10 10 10 2 16 2Z'),
      fillDetail(
        'avocado',
        'M16 4.5C20 4.5 20 11 23 17C26 23 21.5 27.7 16 27.7C10.5 27.7 6 23 9 17C12 11 12 4.5 16 4.5Z',
      ),
      fillBase('brown', ellipse(16, 20, 4.2)),
    ],
  },
  {
    idPattern: /^(tomato|cherry-tomatoes|canned-tomatoes|tomato-paste|passata)$/,
    layers: [
      fillBase('red', ellipse(16, 18, 12.5, 10.5)),
      fillBase('leaf', 'M8 8.5L14 7.5L16 3L18 7.5L24 8.5L19 10.5L20 14L16 11.5L12 14L13 10.5Z'),
    ],
  },
  {
    idPattern: /^carrot/,
    layers: [
      strokeBase('leaf', 'M21 11L23 3M21 11L29 9M21 11L27.5 4.5', 2.2),
      fillBase('orange', 'M3 29C5 22 11 10 16 9C21 8 24 12 23 16C22 21 10 27 3 29Z'),
      strokeDetail('orange', 'M13 15L15.5 17.5M10 21L12 23', 1.3),
    ],
  },
  {
    idPattern: /^broccoli/,
    layers: [
      fillBase('lightGreen', 'M12 17H20L19 28H13Z'),
      fillBase(
        'leaf',
        ellipse(9, 14.5, 5.5) + ellipse(16, 10, 6.5) + ellipse(23, 14.5, 5.5) + ellipse(16, 16, 5),
      ),
    ],
  },
  {
    idPattern: /^(red-pepper|peppers-cooked)$/,
    layers: [
      fillBase('red', 'M16 9C5 4 3 15 7 25Q10 31 16 27Q22 31 25 25C29 15 27 4 16 9Z'),
      strokeBase('leaf', 'M16 9Q16 4 20 3', 2.6),
      strokeDetail('red', 'M12 13Q11 19 13 24', 1.3),
    ],
  },
  {
    idPattern: /^(onion|onion-cooked|red-onion|shallot|garlic)$/,
    layers: [
      fillBase('oat', 'M16 3C17 10 28 11 28 20C28 26 22 29 16 29C10 29 4 26 4 20C4 11 15 10 16 3Z'),
      strokeDetail('oat', 'M14 12Q8 19 13 26M18 12Q24 19 19 26', 1.3),
    ],
  },
  {
    idPattern: /spinach(-cooked)?$|lettuce$|^(green-salad|rocket|kale|mixed-leaves)$/,
    layers: FOOD_GROUP_LAYERS.herb,
  },
  { idPattern: /^green-beans|^(frozen-peas|peas-cooked|mangetout)$/, layers: FOOD_GROUP_LAYERS.legume },
  {
    idPattern: /^(oyster-)?mushrooms|^shiitake/,
    layers: [fillBase('cream', 'M12 16H20L21 26Q16 30 11 26Z'), fillBase('roast', 'M3 18C3 0 29 0 29 18Z')],
  },
  { idPattern: /^(kidney|white|baked)-beans|^chickpeas|lentils/, layers: drawBowl('brown') },
  {
    idPattern: /tofu$|^(tempeh|seitan|feta)$/,
    layers: [
      fillBase('white', 'M16 4L28 10L16 16L4 10Z'),
      fillBase('cream', 'M4 10L16 16V29L4 23Z'),
      fillDetail('cream', 'M28 10L16 16V29L28 23Z'),
    ],
  },
  { idPattern: /-rice-(cooked|dry)$|^rice-noodles/, layers: drawBowl('white') },
  { idPattern: /pasta-(cooked|dry)$|^egg-noodles/, layers: drawBowl('pasta') },
  {
    idPattern: /yogurt$|fromage-blanc$|creme-fraiche$/,
    layers: [
      fillBase('white', 'M7 9H25L22.5 28H9.5Z'),
      fillBase('fish', 'M5 6H27V9.5H5ZM8 16H24L23.2 22H8.8Z'),
    ],
  },
  {
    idPattern: /^prawns/,
    layers: [
      fillBase('salmon', 'M27 10C20 -1 3 4 4 17C5 28 18 30 26 26L23 20C17 24 12 22 12 16C13 11 18 13 22 16Z'),
      strokeDetail('salmon', 'M17 6.5L16 11M8 11L11.5 13.5M7 20L11 19'),
    ],
  },
  {
    idPattern: /^(honey|maple-syrup|jam|marmalade|peanut-butter|tahini|mustard)$/,
    layers: [
      fillBase('mango', 'M10 9H22Q25 11 25 14V26Q25 29 22 29H10Q7 29 7 26V14Q7 11 10 9Z'),
      fillBase('brown', 'M9 4H23V9H9Z'),
      fillBase('cream', ellipse(16, 19.5, 5, 4)),
    ],
  },
  {
    idPattern: /^(dark|milk|white)-chocolate$/,
    layers: [
      fillDetail('cocoa', 'M8 3H24V20H8Z'),
      strokeBase('cocoa', 'M16 3.5V18M8.5 10H23.5', 1.2),
      fillBase('raspberry', 'M7 18L25 15V29H7Z'),
    ],
  },
  {
    idPattern: /burger$/,
    layers: [
      fillBase('golden', 'M4 14C4 2 28 2 28 14ZM4 23H28Q28 28 24 28H8Q4 28 4 23Z'),
      strokeBase('leaf', 'M4 16H28', 2),
      strokeDetail('cocoa', 'M5.5 20H26.5', 4),
    ],
  },
  {
    idPattern: /^(coffee|espresso|hot-chocolate)|^(green-|herbal-)?tea$/,
    layers: [
      strokeBase('glass', 'M11 8Q9.5 6 11 3.5M17 8Q15.5 6 17 3.5'),
      strokeBase('white', 'M23 15C31 14 30 23 22 23', 2),
      fillBase('white', 'M5 12H23V22Q23 28 17 28H11Q5 28 5 22Z'),
    ],
  },
  { idPattern: /^water$/, layers: drawGlass('fish') },
  { idPattern: /beer$|cider$/, layers: drawGlass('yellow') },
  {
    idPattern: /wine$|^champagne$/,
    layers: [
      strokeBase('glass', 'M16 19V28M11 28.5H21', 1.8),
      fillBase('glass', 'M10 3H22C26 13 22 20 16 20C10 20 6 13 10 3Z'),
      fillBase('maroon', 'M9.6 10H22.4C22.6 15 20 18.6 16 18.6C12 18.6 9.4 15 9.6 10Z'),
    ],
  },
];

export function getFoodGlyph(food: Food | null): readonly Layer[] {
  if (!food) return FOOD_GROUP_LAYERS.custom;
  return (
    FOOD_GLYPHS.find(({ idPattern }) => idPattern.test(food.id))?.layers ?? FOOD_GROUP_LAYERS[food.group]
  );
}
