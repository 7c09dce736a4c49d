import type { SessionAction } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { applySessionAction, finishSession } from '@/features/training/session-store';
import { useLocalMutation } from '@/hooks/use-local-mutation';

import type { PlayCue } from './use-cue-player';

/** The screen shows only what is saved, so after a failed save it stays on the same step with its input. */
export function useSessionActions(sessionLogId: string, playCue: PlayCue) {
  const { t } = useTranslation();
  const onError = () => showToast({ message: t('saveFailed'), isError: true });

  const actionMutation = useLocalMutation(async (database, action: SessionAction) => {
    const isSetLogged = await applySessionAction(database, sessionLogId, action);
    if (isSetLogged) playCue('setLogged');
  });
  const finishMutation = useLocalMutation(async (database) => {
    const isSaved = await finishSession(database, sessionLogId);
    if (isSaved) playCue('sessionFinished');
  });

  return {
    dispatch: (action: SessionAction) => actionMutation.mutate(action, { onError }),
    finish: () => finishMutation.mutate(undefined, { onError }),
  };
}
