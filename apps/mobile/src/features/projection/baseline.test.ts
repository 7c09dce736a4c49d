import { deriveRowId } from '@/db/row-ids';
import { checkIns } from '@/db/schema/progress';
import { writeRows } from '@/db/writes';
import { createTestDatabase } from '@/testing/test-database';

import { readBaseline } from './baseline';

const JANUARY_CHECK_IN = { date: '2027-01-11', weightKg: 79.5, waistCm: 90 };
const APRIL_CHECK_IN = { date: '2027-04-05', weightKg: 75, waistCm: 85 };

async function readBaselineWith(overrides = {}, measurements = [JANUARY_CHECK_IN, APRIL_CHECK_IN]) {
  const database = await createTestDatabase();
  const rows = measurements.map((row) => ({ ...row, id: deriveRowId('checkIns', row.date), energy: 3 }));
  await writeRows(database, checkIns, rows);
  return readBaseline(database, {
    startDate: '2027-01-04',
    startWeightKg: 80,
    photoDate: '2027-01-04',
    ...overrides,
  });
}

describe('readBaseline', () => {
  it('keeps the start weight when later check-ins arrive', async () => {
    expect((await readBaselineWith()).weightKg).toBe(80);
  });

  it('starts from the latest check-in when the focus or target is set later', async () => {
    expect(await readBaselineWith({ startDate: '2027-04-10' })).toMatchObject({ weightKg: 75, waistCm: 85 });
  });

  it('takes a waist measured in the first two weeks', async () => {
    expect((await readBaselineWith()).waistCm).toBe(90);
  });

  it('ignores a waist measured months later', async () => {
    expect((await readBaselineWith({}, [APRIL_CHECK_IN])).waistCm).toBeNull();
  });

  it('uses a photo taken at about the starting weight', async () => {
    expect((await readBaselineWith({ photoDate: '2027-01-20' })).isPhotoUsable).toBe(true);
  });

  it('does not use a photo taken at a different weight', async () => {
    expect((await readBaselineWith({ startDate: '2027-04-10' })).isPhotoUsable).toBe(false);
  });
});
