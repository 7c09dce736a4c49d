import { listReachedSteps } from './progression-steps';

describe('listReachedSteps', () => {
  it('keeps the hardest exercise of a progression', () => {
    expect(listReachedSteps(['push-up', 'wall-push-up'])).toEqual([
      { progressionId: 'horizontal-push', exerciseId: 'push-up', stepNumber: 4, stepCount: 9 },
    ]);
  });

  it('ignores warm-up movements', () => {
    expect(listReachedSteps(['arm-circles'])).toEqual([]);
  });
});
