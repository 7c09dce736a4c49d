import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { LucideIcon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RequestError } from '@/features/auth/request-error';
import { colors } from '@/theme';

interface RequestRowProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  mutation: { isPending: boolean; error: unknown };
  onPress: () => void;
  onRetry: () => void;
  isDisabled?: boolean;
}

/** A row whose action needs the server, with its progress and its failure in place. */
export function RequestRow({ mutation, onRetry, isDisabled = false, ...row }: RequestRowProps): ReactNode {
  return (
    <>
      <ListRow
        {...row}
        isDisabled={isDisabled || mutation.isPending}
        right={mutation.isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
      />
      {Boolean(mutation.error) && (
        <View className="pb-1 pt-3">
          <RequestError error={mutation.error} onRetry={onRetry} />
        </View>
      )}
    </>
  );
}
