import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconTile, type LucideIcon } from './icon';
import { mergeClasses } from './merge-classes';
import { Text, type Tone } from './text';
import { Touchable } from './touchable';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 border-b border-rule py-2.5';

interface RowContentProps {
  title: string;
  hint?: string;
  /** Shown in mono on the right. */
  value?: string;
  icon?: LucideIcon;
  left?: ReactNode;
  right?: ReactNode;
  tone?: Tone;
}

function RowContent({ title, hint, value, icon, left, right, tone }: RowContentProps): ReactNode {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" tone={tone}>
          {title}
        </Text>
        {hint !== undefined && <Text variant="secondary">{hint}</Text>}
      </View>
      {value !== undefined && (
        <Text variant="data" tone="muted" className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {right}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless right is set. */
  onPress?: () => void;
  isDisabled?: boolean;
  className?: string;
}

export function ListRow({ onPress, isDisabled, className, ...content }: ListRowProps): ReactNode {
  const rowClasses = mergeClasses(ROW_CLASSES, className);
  if (!onPress) {
    return (
      <View className={rowClasses}>
        <RowContent {...content} />
      </View>
    );
  }
  const label = [content.title, content.hint, content.value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} isDisabled={isDisabled} className={rowClasses}>
      <RowContent {...content} right={content.right ?? <Icon icon={ChevronRight} size={16} tone="muted" />} />
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'hint' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASSES}
    >
      <RowContent {...content} />
      <View
        className={mergeClasses(
          'h-7 w-12 justify-center rounded-full px-[3px]',
          isOn ? 'items-end bg-accent' : 'items-start bg-outline',
        )}
      >
        <View className={mergeClasses('size-[22px] rounded-full', isOn ? 'bg-on-accent' : 'bg-foreground')} />
      </View>
    </Touchable>
  );
}

/** A compact read-only row. */
export function ValueRow({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactNode {
  return (
    <View
      accessible
      className="min-h-10 flex-row items-center justify-between gap-4 border-b border-rule py-2"
    >
      <Text tone="muted" className="shrink text-[14px] leading-[20px]">
        {label}
      </Text>
      <Text variant="data" tone={tone} className="max-w-[65%] text-right text-[13px] leading-[18px]">
        {value}
      </Text>
    </View>
  );
}
