import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type LucideIcon } from './icon';
import { mergeClasses } from './merge-classes';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const APPEARANCES = {
  muted: { icon: Info, classes: 'border-rule bg-card' },
  accent: { icon: Check, classes: 'border-accent/40 bg-accent/5' },
  warning: { icon: TriangleAlert, classes: 'border-warning/40 bg-warning/5' },
  danger: { icon: CircleAlert, classes: 'border-danger/40 bg-danger/10' },
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof APPEARANCES;
  icon?: LucideIcon;
  /** Actions, below the message. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'muted', icon, children }: NoticeProps): ReactNode {
  const appearance = APPEARANCES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={mergeClasses('gap-3 rounded-xl border p-3.5', appearance.classes)}
    >
      <View className="flex-row gap-3">
        <Icon icon={icon ?? appearance.icon} size={18} tone={tone} />
        <View className="flex-1 gap-0.5">
          {title !== undefined && <Text variant="rowTitle">{title}</Text>}
          <Text variant="secondary" tone={title === undefined && tone !== 'muted' ? 'foreground' : 'muted'}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
