import type { ReactNode } from 'react';

import { FoodGroupPicture, RecipePicture } from '../illustrations/pictures';
import type { FoodDescription } from './use-food-descriptions';

export function FoodPicture({ food: { picture }, size }: { food: FoodDescription; size: number }): ReactNode {
  return typeof picture === 'string' ? (
    <FoodGroupPicture group={picture} size={size} />
  ) : (
    <RecipePicture recipe={picture} size={size} />
  );
}
