import { EQUIPMENT } from '@aplomb/catalog';
import { calculateAge, WEEKDAYS_FROM_MONDAY, WEEKS_BY_HORIZON, type Focus } from '@aplomb/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiError, needsConnection } from '@/api/errors';
import { confirmAction } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SelectionMark } from '@/components/ui/option-row';
import { StatRow } from '@/components/ui/stat-row';
import { NeedsConnection } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { useAccount } from '@/features/auth/use-account';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useSaveProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';
import { createPlan } from '../create-plan';
import { goToStep, useOnboardingDraft, type PlanAnswers } from '../draft-store';
import { StepFrame } from '../step-frame';
import type { ProfileValues } from '../use-profile-form';

function AnswerList({ answers, profile }: { answers: PlanAnswers; profile: ProfileValues }): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const { formatWeekday, formatHeight, formatWeight } = useFormat();
  const today = useToday();
  const weekCount = WEEKS_BY_HORIZON[answers.horizonMonths];
  const weekdayNames = WEEKDAYS_FROM_MONDAY.filter((weekday) => answers.weekdays.includes(weekday)).map(
    (weekday) => formatWeekday(weekday, 'weekdayShort'),
  );
  const equipmentNames = EQUIPMENT.filter((name) => answers.equipment.includes(name)).map((name) =>
    t(`common:equipment.${name}`),
  );
  const body = t('summary.body', {
    age: calculateAge(profile.birthYear, today),
    height: formatHeight(profile.heightCm),
    weight: formatWeight(profile.targetWeightKg),
  });
  return (
    <View>
      <StatRow
        stats={[
          { label: t('summary.weeks'), value: String(weekCount) },
          { label: t('summary.perWeek'), value: String(answers.sessionsPerWeek) },
          {
            label: t('summary.sessions'),
            value: String(weekCount * answers.sessionsPerWeek),
            tone: 'accent',
          },
        ]}
      />
      <ListRow
        title={t('summary.focus')}
        hint={t(`common:focus.${answers.focus}`)}
        onPress={() => goToStep('focus')}
      />
      <ListRow
        title={t('summary.weekdays')}
        hint={weekdayNames.join(' · ')}
        onPress={() => goToStep('weekdays')}
      />
      <ListRow
        title={t('summary.equipment')}
        hint={equipmentNames.join(' · ')}
        onPress={() => goToStep('equipment')}
      />
      <ListRow title={t('summary.profile')} hint={body} onPress={() => goToStep('profile')} />
    </View>
  );
}

function DisclaimerCheckbox({
  isChecked,
  onChange,
}: {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}): ReactNode {
  const { t } = useTranslation('onboarding');
  return (
    <Touchable
      role="checkbox"
      label={t('summary.acknowledge')}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="flex-row items-center gap-3 pb-1"
    >
      <SelectionMark role="checkbox" isSelected={isChecked} />
      <Text variant="secondary" tone="foreground" className="flex-1">
        {t('summary.acknowledge')}
      </Text>
    </Touchable>
  );
}

function PlanError({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactNode {
  const { t } = useTranslation('onboarding');
  if (!error) return null;
  if (needsConnection(error)) return <NeedsConnection onRetry={onRetry} />;
  const isLocked = error instanceof ApiError && error.status === 402;
  return <Notice tone="danger" message={t(isLocked ? 'summary.locked' : 'summary.failed')} />;
}

export function SummaryStep({ focus, profile }: { focus: Focus; profile: ProfileValues }): ReactNode {
  const { t } = useTranslation('onboarding');
  const account = useAccount();
  const saveProfile = useSaveProfile();
  const { sessionsPerWeek, horizonMonths, weekdays, equipment, isRegeneration, planId } =
    useOnboardingDraft();
  const answers = { focus, sessionsPerWeek, horizonMonths, weekdays, equipment };
  const [isAcknowledged, setIsAcknowledged] = useState(isRegeneration);

  const generatePlan = useLocalMutation(async () => {
    const id = planId ?? randomUUID();
    useOnboardingDraft.setState({ planId: id });
    await saveProfile.mutateAsync(profile);
    await createPlan(account, { id, answers, profile, isRegeneration });
  });

  function submit(): void {
    generatePlan.mutate(undefined, {
      onSuccess: () => {
        if (isRegeneration) {
          showToast({ message: t('regeneration.done') });
          router.dismissTo('/plan');
        } else {
          router.replace('/photo?next=projection');
        }
      },
    });
  }

  async function confirmAndSubmit(): Promise<void> {
    const confirmation = {
      title: t('regeneration.title'),
      message: t('regeneration.message'),
      confirmLabel: t('regeneration.confirm'),
    };
    if (!isRegeneration || (await confirmAction(confirmation))) submit();
  }

  return (
    <StepFrame
      step="summary"
      button={{
        label: t(isRegeneration ? 'regeneration.submit' : 'summary.submit'),
        onPress: confirmAndSubmit,
        isDisabled: !isAcknowledged,
        isBusy: generatePlan.isPending,
      }}
      notice={
        <>
          <PlanError error={generatePlan.error} onRetry={submit} />
          {!isRegeneration && !generatePlan.isError && (
            <DisclaimerCheckbox isChecked={isAcknowledged} onChange={setIsAcknowledged} />
          )}
        </>
      }
    >
      <AnswerList answers={answers} profile={profile} />
    </StepFrame>
  );
}
