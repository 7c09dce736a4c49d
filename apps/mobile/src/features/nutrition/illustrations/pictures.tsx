import type { FoodGroup, Recipe } from '@aplomb/catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FOOD_GROUP_LAYERS, FOOD_GROUP_VIEW_BOX } from './food-group-layers';
import type { Layer } from './geometry';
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

export function FoodGroupPicture({ group, size }: { group: FoodGroup | 'custom'; size: number }): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full bg-raised"
      style={{ width: size, height: size }}
    >
      <Drawing
        layers={FOOD_GROUP_LAYERS[group]}
        viewBox={FOOD_GROUP_VIEW_BOX}
        size={size * GLYPH_TO_TILE_RATIO}
      />
    </View>
  );
}
