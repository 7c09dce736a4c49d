import type { Food, Recipe } from '@aplomb/catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getFoodGlyph } from './food-glyphs';
import type { Layer } from './geometry';
import { GLYPH_VIEW_BOX } from './glyph-layers';
import { getRecipeLayers, RECIPE_VIEW_BOX } from './recipe-layers';

const GLYPH_TO_TILE_RATIO = 0.66;

function Drawing({
  layers,
  viewBox,
  size,
}: {
  layers: readonly Layer[];
  viewBox: string;
  size: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        {layers.map(({ path, color, strokeWidth, opacity }, index) =>
          strokeWidth === undefined ? (
            <Path key={index} d={path} fill={color} fillOpacity={opacity} />
          ) : (
            <Path
              key={index}
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
}

export function RecipePicture({ recipe, size }: { recipe: Recipe; size: number }): ReactNode {
  return <Drawing layers={getRecipeLayers(recipe)} viewBox={RECIPE_VIEW_BOX} size={size} />;
}

/** food is null for a food that is not in the catalog. */
export function FoodGlyph({ food, size }: { food: Food | null; size: number }): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full bg-raised"
      style={{ width: size, height: size }}
    >
      <Drawing layers={getFoodGlyph(food)} viewBox={GLYPH_VIEW_BOX} size={size * GLYPH_TO_TILE_RATIO} />
    </View>
  );
}
