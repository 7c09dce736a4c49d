import { createValueAxis, findNearestIndex, fitLabels } from './geometry';

function listTickLabels(values: number[]): string[] {
  return createValueAxis({ values, minSpan: 4, height: 150, formatValue: String }).labels.map(
    ({ text }) => text,
  );
}

describe('createValueAxis', () => {
  it('starts at zero without values', () => {
    expect(listTickLabels([])).toEqual(['0', '1', '2', '3', '4']);
  });

  it('centers a single value', () => {
    expect(listTickLabels([80])).toEqual(['78', '79', '80', '81', '82']);
  });

  it('covers the values with round ticks', () => {
    expect(listTickLabels([0, 8437, 11_920])).toEqual([
      '0',
      '2000',
      '4000',
      '6000',
      '8000',
      '10000',
      '12000',
    ]);
  });
});

describe('fitLabels', () => {
  it('drops a label that would overlap the next one', () => {
    const labels = [100, 110, 200].map((position) => ({ position, text: 'Jan 11' }));

    expect(fitLabels(labels, 300).map(({ position }) => position)).toEqual([110, 200]);
  });

  it('moves a label at the edge inside the chart', () => {
    expect(fitLabels([{ position: 300, text: '11 janv.' }], 300)).toEqual([
      { position: 273.6, text: '11 janv.' },
    ]);
  });
});

describe('findNearestIndex', () => {
  it('returns the index of the closest position', () => {
    expect(findNearestIndex([10, 50, 90], 65)).toBe(1);
  });
});
