import type { FoodGroup } from '@aplomb/catalog';

import { createEllipsePath as ellipse, type Layer } from './geometry';
import { fillBase, fillDetail, strokeBase, strokeDetail } from './glyph-layers';

export const FOOD_GROUP_LAYERS: Record<FoodGroup | 'custom', readonly Layer[]> = {
  fruit: [
    fillBase('orange', ellipse(20.5, 15.5, 8)),
    fillBase('red', 'M12 13C7 10 3 14 3.5 19.5C4 25 8 29 12 27C16 29 20 25 20.5 19.5C21 14 17 10 12 13Z'),
    fillBase('leaf', 'M12 12C11 7 14 4 18 4C18 8 16 11 12 12Z'),
    strokeDetail('red', 'M7 18Q7 16 9 15.5'),
  ],
  vegetable: [
    fillBase('leaf', 'M14 18C6 17 3 11 5 4C12 5 16 10 14 18Z'),
    fillBase('orange', 'M15 18L21 6Q25 4 26 9L21 19Z'),
    fillBase('red', ellipse(14, 15.5, 4.5)),
    fillDetail('ochre', 'M4 17H28L25 28H7Z'),
    strokeBase('ochre', 'M8 21H24M9 24.5H23', 1.2),
  ],
  potato: [
    fillBase('roast', 'M5 22C2 16 8 12 12 10C17 5 25 4 27.5 10C30 17 22 22 18 24.5C13 28 7 27 5 22Z'),
    fillDetail(
      'roast',
      ellipse(10, 20, 1) + ellipse(17, 14, 1) + ellipse(22.5, 11.5, 0.9) + ellipse(17, 21, 0.8),
    ),
  ],
  legume: [
    fillBase('darkGreen', 'M3 27C3 12 13 4 29 5C28 20 19 29 3 27Z'),
    fillBase('lightGreen', ellipse(10, 21, 3.4) + ellipse(15.8, 16, 3.6) + ellipse(21.6, 11, 3.4)),
  ],
  grain: [
    strokeDetail('golden', 'M16 29V12'),
    fillBase(
      'pasta',
      'M16 13C12 10 13 5 16 2C19 5 20 10 16 13ZM15 18C10 18 7 15 7 10C12 10 15 13 15 18ZM17 18C22 18 25 15 25 10C20 10 17 13 17 18ZM15 26C10 26 7 23 7 18C12 18 15 21 15 26ZM17 26C22 26 25 23 25 18C20 18 17 21 17 26Z',
    ),
  ],
  bread: [
    fillDetail('golden', 'M3 21C3 12 9 8 16 8C23 8 29 12 29 21Q29 25 25 25H7Q3 25 3 21Z'),
    strokeBase('cream', 'M10 12.5L12 17M15.5 11.5L17.5 16.5M21 12.5L23 17', 1.9),
  ],
  egg: [
    fillBase('white', 'M5 12C6 5 13 3 18 5C24 5 29 10 27.5 16C29 23 23 29 16 27C9 29 2 24 4.5 18Z'),
    fillBase('mango', ellipse(16, 16, 5.5)),
    fillDetail('mango', ellipse(14.3, 14.3, 1.4)),
  ],
  dairy: [
    fillBase('white', 'M12 6H20V9L23 14V27Q23 29 21 29H11Q9 29 9 27V14L12 9Z'),
    fillBase('fish', 'M11.5 3H20.5V6.5H11.5ZM9 17H23V24H9Z'),
  ],
  cheese: [
    fillDetail('yellow', 'M3 15L20 6Q27 8 29 15Z'),
    fillBase('yellow', 'M3 15H29V26H3Z'),
    fillDetail('golden', ellipse(9, 20, 2) + ellipse(17, 22, 1.5) + ellipse(23.5, 19.5, 2.2)),
  ],
  poultry: [
    strokeBase('cream', 'M14 18L7 25', 3.4),
    fillBase('cream', ellipse(5, 24.3, 2.4) + ellipse(7.7, 27, 2.4)),
    fillDetail('golden', 'M11 17C12 10 15 3 22 3.5C28 4 30 11 27 15.5C24 20 19 20 15 21Z'),
    strokeBase('golden', 'M19 8Q22 6.5 24.5 9'),
  ],
  meat: [
    fillDetail('pink', 'M3 19C2 12 9 13 12 8C16 2 28 5 29 14C30 23 22 27 13 27C7 27 3.5 24 3 19Z'),
    fillBase(
      'sauce',
      'M5.2 19C4.8 14.5 10.5 15 14 9.2C17 5 26 7.5 26.8 14.2C27.5 21.5 21 24.8 13 24.8C8.5 24.8 5.6 22.5 5.2 19Z',
    ),
    fillDetail('pink', ellipse(20.5, 14, 2.6)),
  ],
  fish: [
    fillBase('fish', 'M2 16C7 7 17 6 23 14L30 9Q28 16 30 23L23 18C17 26 7 25 2 16Z'),
    strokeDetail('fish', 'M12 12Q14.5 16 12 20'),
    fillBase('black', ellipse(8, 15, 1.2)),
  ],
  nut: [
    fillBase('brown', 'M25 4C28 13 26 24 18 27.5C11 30 4 24 6 17C8 10 17 6 25 4Z'),
    strokeDetail('brown', 'M21 9Q12 13 10 20M22 11Q18 17 14 23M23 15Q22 20 19 23', 1.2),
  ],
  fat: [
    fillBase('yellow', 'M16 3C20 9 25 14 25 20A9 9 0 0 1 7 20C7 14 12 9 16 3Z'),
    strokeDetail('yellow', 'M11 20Q11 24 15 25', 1.8),
  ],
  condiment: [
    fillBase('red', 'M13 8H19L22 15V27Q22 29 20 29H12Q10 29 10 27V15Z'),
    fillBase('white', 'M13 3H19V8H13Z' + ellipse(16, 20.5, 3.6)),
  ],
  herb: [
    strokeBase('darkGreen', 'M8 28Q13 22 19 12'),
    fillBase('leaf', 'M17 15C15 8 20 3 27 3C28 10 24 15 17 15ZM13 21C6 20 4 14 6 9C12 10 15 15 13 21Z'),
    fillBase('lightGreen', 'M13 23C16 17 23 17 27 20C24 26 17 27 13 23Z'),
  ],
  sweet: [
    fillDetail('cocoa', 'M7 17H25L22.5 29H9.5Z'),
    fillBase('pink', 'M6 18C3 14 7 11 9 11C9 5 23 5 23 11C25 11 29 14 26 18Z'),
    fillBase('raspberry', ellipse(16, 5.5, 2.5)),
    strokeBase('cocoa', 'M13 21L13.5 26M19 21L18.5 26', 1.2),
  ],
  snack: [
    fillBase('cream', ellipse(10, 11, 4) + ellipse(16, 7.5, 4.5) + ellipse(22, 11, 4) + ellipse(16, 12, 4)),
    fillBase('red', 'M7 13H25L22.5 29H9.5Z'),
    fillBase('white', 'M11.5 13H14.5L14.8 29H12.6ZM17.5 13H20.5L19.4 29H17.2Z'),
  ],
  fastFood: [
    fillBase('yellow', 'M5 9Q16 4 27 9L16 30Z'),
    strokeDetail('golden', 'M5.5 8Q16 2.5 26.5 8', 3.6),
    fillBase('red', ellipse(12.5, 12.5, 2.3) + ellipse(19.5, 14, 2) + ellipse(15.5, 20, 2)),
  ],
  dish: [
    strokeBase('glass', 'M11 10Q9 7.5 11 4.5M16 10Q14 7 16 3M21 10Q19 7.5 21 4.5'),
    fillBase('curry', ellipse(16, 16, 11, 3.4)),
    fillDetail('teal', 'M3 16H29C29 22 25 26 21 27V28.5H11V27C7 26 3 22 3 16Z'),
  ],
  drink: [
    fillBase('glass', 'M7.5 9H24.5L22 29H10Z'),
    fillBase('orange', 'M9.7 14H22.3L20.6 27.4H11.4Z'),
    strokeBase('white', 'M16.5 20L19 4.5L24 3', 1.8),
  ],
  custom: [
    fillBase('white', 'M9 3H23Q25 3 25 5V27Q25 29 23 29H9Q7 29 7 27V5Q7 3 9 3Z'),
    strokeBase('black', 'M11 9H21', 2.4),
    strokeDetail('black', 'M11 15H21M11 19.5H21M11 24H17'),
  ],
};
