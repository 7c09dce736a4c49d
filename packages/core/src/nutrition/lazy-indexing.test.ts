import MiniSearch from 'minisearch';
import { expect, it, vi } from 'vitest';

it('builds no search index until the first search', async () => {
  const addAll = vi.spyOn(MiniSearch.prototype, 'addAll');

  const { searchFoods } = await import('../index');
  expect(addAll).not.toHaveBeenCalled();

  searchFoods('egg', 'en');
  searchFoods('rice', 'en');
  expect(addAll).toHaveBeenCalledOnce();
});
