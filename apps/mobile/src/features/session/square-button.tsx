import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import type { LucideIcon } from '@/components/ui/icon';

/** An icon button as tall as the large button beside it. */
export function SquareButton(props: { icon: LucideIcon; label: string; onPress: () => void }): ReactNode {
  return <IconButton variant="outline" className="size-14 rounded-[14px]" {...props} />;
}

export function UndoButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('session');
  return <SquareButton icon={Undo2} label={t('set.undo')} onPress={onPress} />;
}
