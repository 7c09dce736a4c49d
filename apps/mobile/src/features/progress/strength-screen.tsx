import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { QueryState } from '@/components/ui/states';
import type { PersonalRecord } from '@/features/training/personal-records';
import { usePersonalRecords } from '@/features/training/use-personal-records';

import { listReachedSteps } from './progression-steps';
import { ProgressionRow, RecordRow } from './strength-rows';
import { NoTrainingState } from './strength-section';

const LISTS = ['steps', 'records'] as const;
const LIST_PADDING = { paddingBottom: 32 };

function StrengthLists({ records }: { records: PersonalRecord[] }): ReactNode {
  const { t } = useTranslation('progress');
  const [list, setList] = useState<(typeof LISTS)[number]>('steps');
  const rows = list === 'steps' ? listReachedSteps(records.map(({ exerciseId }) => exerciseId)) : records;

  return (
    <>
      <SegmentedControl
        label={t('strength.title')}
        options={LISTS.map((value) => ({ value, label: t(`strength.${value}`) }))}
        value={list}
        onChange={setList}
      />
      <FlashList<(typeof rows)[number]>
        key={list}
        data={rows}
        keyExtractor={({ exerciseId }) => exerciseId}
        renderItem={({ item }) =>
          'stepNumber' in item ? <ProgressionRow step={item} /> : <RecordRow record={item} />
        }
        contentContainerStyle={LIST_PADDING}
        showsVerticalScrollIndicator={false}
      />
    </>
  );
}

export function StrengthScreen(): ReactNode {
  const { t } = useTranslation('progress');
  const query = usePersonalRecords();
  return (
    <Screen layout="fixed" header={<Header title={t('strength.title')} />} contentClassName="gap-2 px-5">
      <QueryState query={query} skeletonHeights={[52, 72, 72, 72]}>
        {(records) => (records.length > 0 ? <StrengthLists records={records} /> : <NoTrainingState />)}
      </QueryState>
    </Screen>
  );
}
