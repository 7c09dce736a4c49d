import { describe, expect, it } from 'vitest';

import { selectBaseline } from './baseline';

const sources = {
  startDate: '2027-01-04',
  startWeightKg: 80,
  checkIns: [
    { date: '2027-01-11', weightKg: 79.5, waistCm: 90 },
    { date: '2027-04-05', weightKg: 75, waistCm: 85 },
  ],
  photoDate: '2027-01-04',
};

describe('selectBaseline', () => {
  it('keeps the start weight when later check-ins arrive', () => {
    expect(selectBaseline(sources).weightKg).toBe(80);
  });

  it('starts from the latest check-in when the focus or target is set later', () => {
    expect(selectBaseline({ ...sources, startDate: '2027-04-10' })).toMatchObject({
      weightKg: 75,
      waistCm: 85,
    });
  });

  it('takes a waist measured in the first two weeks', () => {
    expect(selectBaseline(sources).waistCm).toBe(90);
  });

  it('ignores a waist measured months later', () => {
    expect(selectBaseline({ ...sources, checkIns: sources.checkIns.slice(1) }).waistCm).toBeNull();
  });

  it('uses a photo taken at about the starting weight', () => {
    expect(selectBaseline({ ...sources, photoDate: '2027-01-20' }).isPhotoUsable).toBe(true);
  });

  it('does not use a photo taken at a different weight', () => {
    expect(selectBaseline({ ...sources, startDate: '2027-04-10' }).isPhotoUsable).toBe(false);
  });
});
