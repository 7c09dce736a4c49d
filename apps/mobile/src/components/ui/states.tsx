import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Icon, type LucideIcon } from './icon';
import { Notice } from './notice';
import { Skeleton } from './skeleton';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 rounded-xl border border-dashed border-outline/60 px-6 py-7">
      <Icon icon={icon} size={24} tone="muted" />
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
      {action && <Button variant="tinted" size="small" className="mt-2 rounded-full px-5" {...action} />}
    </View>
  );
}

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

interface NeedsConnectionProps {
  onRetry: () => void;
  isRetrying?: boolean;
  message?: string;
}

/** The one state of every action that needs the server. */
export function NeedsConnection({ onRetry, isRetrying, message }: NeedsConnectionProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('needsConnection.title'));
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('needsConnection.title')}
      message={message ?? t('needsConnection.message')}
    >
      <Button
        label={t('actions.retry')}
        variant="outline"
        size="small"
        onPress={onRetry}
        isBusy={isRetrying}
      />
    </Notice>
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeletonHeights: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. */
export function QueryState<Data>({ query, skeletonHeights, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  return <Skeleton heights={skeletonHeights} />;
}
