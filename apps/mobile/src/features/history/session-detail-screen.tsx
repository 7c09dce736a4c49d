import { getSessionOutcome } from '@aplomb/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/chip';
import { confirmAction } from '@/components/ui/dialog';
import { goBack, Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import type { SetLog } from '@/db/schema/sessions';
import { ExpiredNotice } from '@/features/paywall/expired-notice';
import { useAccess } from '@/features/paywall/use-access';
import { useSessionName } from '@/features/plan/use-session-name';
import { NewRecordsSection } from '@/features/training/new-records-section';
import { SessionStats } from '@/features/training/session-stats';
import { deleteSession, getSetCounts, type StoredSession } from '@/features/training/session-store';
import { useStoredSession } from '@/features/training/use-stored-session';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useFormat } from '@/i18n/use-format';

import { LoggedItem } from './logged-item';
import { SetCorrectionSheet } from './set-correction-sheet';

function SessionDetail({ session }: { session: StoredSession }): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { formatTime } = useFormat();
  const { isEntitled, requireAccess } = useAccess();
  const [selection, setSelection] = useState<{ set: SetLog; isOpen: boolean } | null>(null);
  const deletion = useLocalMutation(deleteSession);
  const { log, sets } = session;
  const outcome = getSessionOutcome(getSetCounts(session));
  if (log.endedAt === null) return <Redirect href="/session" />;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteSession.title'),
      message: t('deleteSession.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The callbacks of mutate would not run, since the deletion unmounts this component.
    await deletion
      .mutateAsync(log.id)
      .then(goBack, () => showToast({ message: t('common:saveFailed'), isError: true }));
  }

  return (
    <>
      <ExpiredNotice />
      <View className="gap-4">
        <View className="flex-row flex-wrap items-center gap-2">
          <Tag label={t(`status.${outcome}`)} tone={outcome === 'done' ? 'accent' : 'warning'} />
          {log.isExtra && <Tag label={t('status.extra')} />}
          <Text
            variant="data"
            tone="muted"
            className="ml-auto"
          >{`${formatTime(log.startedAt)} – ${formatTime(log.endedAt)}`}</Text>
        </View>
        <SessionStats session={session} />
      </View>
      <Section
        title={t('detail.sets')}
        className="gap-0"
        right={isEntitled && <Text variant="hint">{t('detail.tapToCorrect')}</Text>}
      >
        {log.prescription.items.map((item, itemIndex) => (
          <LoggedItem
            key={itemIndex}
            item={item}
            sets={sets.filter((set) => set.itemIndex === itemIndex)}
            onSelectSet={(set) => requireAccess(() => setSelection({ set, isOpen: true }))}
          />
        ))}
      </Section>
      <NewRecordsSection session={session} />
      {isEntitled && <Button label={t('deleteSession.open')} variant="link" onPress={confirmDeletion} />}
      {selection && (
        <SetCorrectionSheet {...selection} onClose={() => setSelection({ ...selection, isOpen: false })} />
      )}
    </>
  );
}

export function SessionDetailScreen(): ReactNode {
  const { t } = useTranslation(['history', 'session', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatDate } = useFormat();
  const getSessionName = useSessionName();
  const query = useStoredSession(id);
  const log = query.data?.log;

  return (
    <Screen
      header={
        <Header
          title={log ? getSessionName(log.prescription.nameKey) : t('session:title')}
          overline={log && formatDate(log.date, 'full')}
        />
      }
    >
      <QueryState query={query} skeletonHeights={[28, 74, 120, 120]}>
        {(session) =>
          session ? (
            <SessionDetail session={session} />
          ) : (
            <EmptyState
              icon={History}
              title={t('notFound.title')}
              message={t('notFound.message')}
              action={{ label: t('common:actions.back'), onPress: goBack }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
