export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 };
