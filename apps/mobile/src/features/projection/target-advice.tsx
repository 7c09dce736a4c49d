import { assessTarget, type HorizonMonths, type ProjectionInput, type TargetAssessment } from '@aplomb/core';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/i18n/use-format';

import { useRangeFormat } from './use-range-format';

/** Says so when the plan does not lead to the target weight within months. Otherwise renders nothing. */
export function TargetAdvice({
  input,
  months,
}: {
  input: ProjectionInput;
  months: HorizonMonths;
}): ReactNode {
  const { t } = useTranslation(['projection', 'common']);
  const { formatWeight } = useFormat();
  const { formatWholeWeight } = useRangeFormat();
  const assessment = assessTarget(input, months);
  if (assessment.outlook === 'reachable') return null;

  function writeMessage(problem: Exclude<TargetAssessment, { outlook: 'reachable' }>): string {
    const target = formatWeight(input.targetWeightKg);
    switch (problem.outlook) {
      case 'beyond_horizon':
        return t('advice.beyond_horizon.message', {
          months,
          target,
          weight: formatWholeWeight(problem.reachableWeightKg),
        });
      case 'underweight':
        return t('advice.underweight.message', { weight: formatWeight(problem.floorWeightKg) });
      case 'against_focus':
        return t(`advice.against_focus.${problem.suggestedFocus}`, { target });
      case 'maintenance_focus':
        return t('advice.maintenance_focus.message', {
          target,
          focus: t(`common:focus.${input.focus}`),
          suggestedFocus: t(`common:focus.${problem.suggestedFocus}`),
        });
    }
  }

  return (
    <Notice
      icon={Compass}
      title={t(`advice.${assessment.outlook}.title`)}
      message={writeMessage(assessment)}
    />
  );
}
