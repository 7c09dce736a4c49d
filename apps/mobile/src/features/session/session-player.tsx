import { getSessionStep, type SessionStep, type UpcomingSet } from '@aplomb/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { confirmAction } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useSessionName } from '@/features/plan/use-session-name';
import { getSetCounts, type StoredSession } from '@/features/training/session-store';

import { CompleteStep } from './complete-step';
import { PlayerHeader } from './player-header';
import { RestStep } from './rest-step';
import { SessionItemList } from './session-item-list';
import { SetStep } from './set-step';
import { SwapSheet } from './swap-sheet';
import { TapGuard } from './tap-guard';
import type { PlayCue } from './use-cue-player';
import { useEarningsMessage } from './use-earnings-message';
import { useSessionActions } from './use-session-actions';
import { WarmUpStep } from './warm-up-step';

function getStepKey(step: SessionStep): string {
  if (step.kind === 'complete') return step.kind;
  if (step.kind === 'warmUp') return `${step.kind}:${step.warmUpIndex}`;
  return `${step.kind}:${step.set.itemIndex}:${step.set.setIndex}:${step.set.exerciseId}`;
}

export function SessionPlayer({ session, playCue }: { session: StoredSession; playCue: PlayCue }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation('session');
  const getSessionName = useSessionName();
  const { dispatch, finish } = useSessionActions(session.log.id, playCue);
  const earningsMessage = useEarningsMessage(session);
  const [openSheet, setOpenSheet] = useState<'overview' | 'swap' | null>(null);
  // Kept after the sheet closes, so that its list does not change while it slides away.
  const [setToSwap, setSetToSwap] = useState<UpcomingSet | null>(null);

  const step = getSessionStep(session);
  const stepKey = getStepKey(step);
  const itemToSwap = setToSwap && session.prescription.items[setToSwap.itemIndex];
  const stepProps = { session, dispatch, playCue };
  const closeSheet = () => setOpenSheet(null);

  function openSwapSheet(set: UpcomingSet): void {
    setSetToSwap(set);
    setOpenSheet('swap');
  }

  async function confirmFinish(): Promise<void> {
    if (step.kind === 'complete') return finish();
    const hasSets = session.sets.length > 0;
    const isConfirmed = await confirmAction({
      title: hasSets ? t('finish.title') : t('finish.leaveTitle'),
      message: earningsMessage,
      confirmLabel: hasSets ? t('finish.confirm') : t('finish.leave'),
      cancelLabel: t('finish.cancel'),
    });
    if (isConfirmed) finish();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen
        layout="fixed"
        header={
          <PlayerHeader
            {...getSetCounts(session)}
            onOpenOverview={() => setOpenSheet('overview')}
            onFinish={confirmFinish}
          />
        }
      >
        <TapGuard stepKey={`${stepKey}:${session.progress.hold?.sideResults.length}`}>
          {step.kind === 'warmUp' && (
            <WarmUpStep key={stepKey} {...stepProps} warmUpIndex={step.warmUpIndex} item={step.item} />
          )}
          {step.kind === 'set' && (
            <SetStep key={stepKey} {...stepProps} set={step.set} onSwap={() => openSwapSheet(step.set)} />
          )}
          {step.kind === 'rest' && (
            <RestStep {...stepProps} rest={step.rest} set={step.set} onSwap={() => openSwapSheet(step.set)} />
          )}
          {step.kind === 'complete' && (
            <CompleteStep session={session} dispatch={dispatch} onFinish={finish} />
          )}
        </TapGuard>
      </Screen>

      <Sheet
        isOpen={openSheet === 'overview'}
        onClose={closeSheet}
        title={getSessionName(session.log.prescription.nameKey)}
        overline={session.log.isExtra ? t('extra') : t('overview.title')}
      >
        <SessionItemList
          session={session}
          onJump={(itemIndex) => {
            dispatch({ type: 'jumpToItem', itemIndex });
            closeSheet();
          }}
          onSkip={(itemIndex) => dispatch({ type: 'skipItem', itemIndex })}
        />
      </Sheet>
      {itemToSwap && (
        <SwapSheet
          isOpen={openSheet === 'swap'}
          onClose={closeSheet}
          exerciseId={setToSwap.exerciseId}
          item={itemToSwap}
          onSelect={(swap) => {
            dispatch({ type: 'swapExercise', itemIndex: setToSwap.itemIndex, swap });
            closeSheet();
          }}
        />
      )}
    </KeyboardAvoidingView>
  );
}
