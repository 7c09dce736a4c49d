import type { ReactNode } from 'react';

import { FoodGlyph, RecipePicture } from '../illustrations/pictures';
import type { FoodDescription } from './use-food-descriptions';

export function FoodPicture({
  food: { catalogItem },
  size,
}: {
  food: FoodDescription;
  size: number;
}): ReactNode {
  if (catalogItem && 'ingredients' in catalogItem) return <RecipePicture recipe={catalogItem} size={size} />;
  return <FoodGlyph food={catalogItem} size={size} />;
}
