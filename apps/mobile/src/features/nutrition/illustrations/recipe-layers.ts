import type { MealType, Presentation, Recipe } from '@aplomb/catalog';

import {
  drawCluster,
  drawClusters,
  drawDisc,
  drawMass,
  drawMixture,
  drawRaisedDisc,
  isMass,
} from './arrangements';
import {
  createEllipsePath,
  offsetPoint,
  spreadPoints,
  transformPath,
  type Disc,
  type Layer,
} from './geometry';
import { findAppearance } from './ingredient-appearances';
import { PALETTE, type PaletteName } from './palette';
import { drawShadow, type Appearance } from './pieces';

export const RECIPE_VIEW_BOX = '0 0 100 100';

const TABLEWARE_COLORS: Record<MealType, PaletteName> = {
  breakfast: 'ochre',
  lunch: 'teal',
  snack: 'plum',
  dinner: 'slate',
};

const MAX_COMPONENT_COUNT = 5;
const TOAST_PATH =
  'M-1 -0.45C-1.35 -1.25,1.35 -1.25,1 -0.45L0.95 0.8Q0.95 1,0.75 1L-0.75 1Q-0.95 1,-0.95 0.8Z';

/** A recipe's visible ingredients, in recipe order. */
interface Dish {
  masses: Appearance[];
  pieces: Appearance[];
  garnishes: Appearance[];
  tableware: PaletteName;
  /** Varies the arrangement between recipes, in radians. */
  angle: number;
  hasFood: (foodId: string) => boolean;
}

function createDisc(radius: number, x = 50, y = 50): Disc {
  return { x, y, radius };
}

function drawTableware(color: PaletteName, wellRadius: number, radius = 46): Layer[] {
  return [
    ...drawRaisedDisc(createDisc(radius), PALETTE[color].detail, 2),
    drawDisc(createDisc(wellRadius), PALETTE[color].base),
  ];
}

function drawGarnishes({ garnishes, angle }: Dish, radius: number): Layer[] {
  return drawMixture(garnishes, spreadPoints(createDisc(radius), 13, angle + 1));
}

/** For dishes whose eggs are beaten into the base. */
function omitEggs(appearances: readonly Appearance[]): Appearance[] {
  return appearances.filter(({ shape }) => shape !== 'egg');
}

function drawPlate(dish: Dish): Layer[] {
  const components = [...dish.masses, ...dish.pieces].slice(0, MAX_COMPONENT_COUNT);
  return [
    ...drawTableware(dish.tableware, 39),
    ...drawClusters(components, createDisc(35), dish.angle, 1.2),
    ...drawGarnishes(dish, 26),
  ];
}

function drawBowl(dish: Dish): Layer[] {
  const [base] = dish.masses;
  const sauce = dish.masses.find(({ color }) => color === 'sauce');
  const toppings = dish.pieces.slice(0, MAX_COMPONENT_COUNT);
  return [
    ...drawTableware(dish.tableware, 41),
    ...(base ? drawMass(base, createDisc(38)) : []),
    ...(sauce ? drawMass(sauce, createDisc(24)) : []),
    ...(base?.shape === 'noodle'
      ? drawMixture(toppings, spreadPoints(createDisc(sauce ? 18 : 28), sauce ? 9 : 17, dish.angle))
      : drawClusters(toppings, createDisc(34), dish.angle, 1.18)),
    ...drawGarnishes(dish, 26),
  ];
}

function getCreamAppearance({ masses, hasFood }: Dish): Appearance {
  if (hasFood('cocoa-powder')) return { shape: 'swirl', color: 'cocoa' };
  if (hasFood('raspberries') && hasFood('blueberries')) return { shape: 'swirl', color: 'berry' };
  return masses[0] ?? { shape: 'swirl', color: 'white' };
}

function drawCreamyBowl(dish: Dish): Layer[] {
  const toppings = dish.pieces.slice(0, 3);
  // The toppings follow one side of the bowl, and leave the other bare.
  const clusters = (toppings.length === 1 ? [...toppings, ...toppings] : toppings).flatMap((topping, index) =>
    drawCluster(topping, { ...offsetPoint(createDisc(0), dish.angle + index * 1.5, 18), radius: 15 }),
  );
  return [
    ...drawTableware(dish.tableware, 41),
    ...drawMass(getCreamAppearance(dish), createDisc(37)),
    ...clusters,
    ...drawGarnishes(dish, 28),
  ];
}

function drawStew(dish: Dish): Layer[] {
  const rice = dish.masses.find(({ shape }) => shape === 'grain');
  const riceDisc = { ...offsetPoint(createDisc(0), dish.angle, 18), radius: 19 };
  const points = spreadPoints(createDisc(30), 27, dish.angle).filter(
    ({ x, y }) => !rice || Math.hypot(x - riceDisc.x, y - riceDisc.y) > riceDisc.radius,
  );
  return [
    ...drawTableware(dish.tableware, 41),
    ...drawMass({ shape: 'swirl', color: dish.hasFood('curry-powder') ? 'curry' : 'sauce' }, createDisc(38)),
    ...(rice ? drawMass(rice, riceDisc) : []),
    ...drawMixture(dish.pieces.slice(0, MAX_COMPONENT_COUNT), points),
    ...drawGarnishes(dish, 26),
  ];
}

function drawSkillet(dish: Dish): Layer[] {
  const sauce = dish.masses.find(({ color }) => color === 'sauce');
  const isOmelette = dish.hasFood('egg-white') || dish.hasFood('turmeric');
  const base: Appearance = sauce ?? { shape: 'swirl', color: isOmelette ? 'yellow' : 'brown' };
  return [
    { path: 'M70 70L93 93', color: PALETTE.iron.detail, strokeWidth: 10 },
    ...drawTableware('iron', 39, 43),
    ...drawMass(base, createDisc(35)),
    ...drawMixture(omitEggs(dish.pieces), spreadPoints(createDisc(27), 18, dish.angle)),
    ...(isOmelette
      ? []
      : drawMixture(
          dish.pieces.filter(({ shape }) => shape === 'egg'),
          spreadPoints(createDisc(15), sauce ? 3 : 1),
          1.3,
        )),
    ...drawGarnishes(dish, 26),
  ];
}

function drawToast(dish: Dish): Layer[] {
  const isRiceCake = dish.hasFood('rice-cakes');
  const outline = isRiceCake ? createEllipsePath(0, 0, 1.05) : TOAST_PATH;
  const spreadColor = dish.hasFood('peanut-butter') ? 'golden' : (dish.masses[0]?.color ?? 'oat');
  const toppings = (dish.hasFood('egg-white') ? omitEggs(dish.pieces) : dish.pieces).slice(0, 3);
  const slices = [createDisc(11, 35, 39), createDisc(11, 63, 61)].flatMap((disc, index) => {
    const placement = { ...disc, angle: index === 0 ? -0.35 : 0.25, scale: 20 };
    const crust = transformPath(outline, placement);
    return [
      drawShadow(crust),
      { path: crust, color: PALETTE[isRiceCake ? 'cream' : 'brown'].base },
      { path: transformPath(outline, { ...placement, scale: 17 }), color: PALETTE[spreadColor].base },
      ...drawMixture(toppings, spreadPoints(disc, 6, dish.angle + index)),
    ];
  });
  return [...drawTableware(dish.tableware, 39), ...slices, ...drawGarnishes(dish, 22)];
}

function drawPancakes(dish: Dish): Layer[] {
  const stack = [createDisc(27, 57, 57), createDisc(27, 44, 54), createDisc(27, 50, 44)].flatMap((disc) => [
    ...drawRaisedDisc(disc, PALETTE.pasta.base),
    drawDisc({ ...disc, radius: 23.5 }, PALETTE.golden.detail),
  ]);
  return [
    ...drawTableware(dish.tableware, 39),
    ...stack,
    ...drawMixture(omitEggs(dish.pieces), spreadPoints(createDisc(15, 50, 44), 9, dish.angle)),
  ];
}

function drawWrap(dish: Dish): Layer[] {
  const placement = { x: 50, y: 50, angle: 0.6, scale: 37 };
  const folds = [
    'M-0.98 -0.2Q-0.2 0.1,0.3 0.95C-0.5 1.15,-1.1 0.5,-0.98 -0.2Z',
    'M0.98 -0.2Q0.2 0.1,-0.3 0.95C0.5 1.15,1.1 0.5,0.98 -0.2Z',
  ];
  return [
    ...drawTableware(dish.tableware, 41),
    ...drawRaisedDisc(createDisc(37), PALETTE.cream.detail),
    ...drawMixture(omitEggs(dish.pieces), spreadPoints(createDisc(23, 54, 44), 19, dish.angle)),
    ...folds
      .map((fold) => transformPath(fold, placement))
      .flatMap((path) => [drawShadow(path, -0.8), { path, color: PALETTE.cream.base }]),
    ...drawMixture([{ shape: 'fleck', color: 'golden' }], spreadPoints(createDisc(9, 37, 69), 5)),
  ];
}

function drawDrink(dish: Dish): Layer[] {
  const fruitColor = dish.hasFood('strawberries') ? 'pink' : 'mango';
  const straw = 'M54 46L84 16';
  return [
    ...drawTableware(dish.tableware, 39),
    ...drawTableware('glass', 30, 33),
    ...drawMass(
      { shape: 'swirl', color: dish.hasFood('cocoa-powder') ? 'cocoa' : fruitColor },
      createDisc(28),
    ),
    ...drawMixture(dish.pieces, spreadPoints(createDisc(9, 42, 57), 3), 1.15),
    { path: straw, color: PALETTE.white.base, strokeWidth: 4.5 },
  ];
}

const LAYOUTS: Record<Presentation, (dish: Dish) => Layer[]> = {
  plate: drawPlate,
  bowl: drawBowl,
  creamy: drawCreamyBowl,
  stew: drawStew,
  skillet: drawSkillet,
  toast: drawToast,
  pancakes: drawPancakes,
  wrap: drawWrap,
  drink: drawDrink,
};

function describeDish({ id, mealType, ingredients }: Recipe): Dish {
  const appearances = ingredients.flatMap(({ foodId }) => findAppearance(foodId) ?? []);
  return {
    masses: appearances.filter(isMass),
    pieces: appearances.filter((appearance) => !isMass(appearance) && appearance.shape !== 'fleck'),
    garnishes: appearances.filter(({ shape }) => shape === 'fleck'),
    tableware: TABLEWARE_COLORS[mealType],
    angle: id.length,
    hasFood: (foodId) => ingredients.some((ingredient) => ingredient.foodId === foodId),
  };
}

const layerCache = new WeakMap<Recipe, Layer[]>();

/** The dish seen from above, composed from the recipe's ingredients. */
export function getRecipeLayers(recipe: Recipe): Layer[] {
  const layers = layerCache.get(recipe) ?? LAYOUTS[recipe.presentation](describeDish(recipe));
  layerCache.set(recipe, layers);
  return layers;
}
