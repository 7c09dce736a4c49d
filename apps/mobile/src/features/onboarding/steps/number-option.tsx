import type { ReactNode } from 'react';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';

interface NumberOptionProps {
  number: number;
  title: string;
  hint: string;
  isSelected: boolean;
  onPress: () => void;
}

export function NumberOption({ number, ...props }: NumberOptionProps): ReactNode {
  return (
    <OptionRow
      left={
        <Text variant="display" tone={props.isSelected ? 'accent' : 'muted'} className="min-w-10 text-center">
          {number}
        </Text>
      }
      {...props}
    />
  );
}
