import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

import type { PhotoRejection } from './photo-status';

/** Says why a photo could not be read, and how to take the next one. */
export function RejectionNotice({
  rejection,
  children,
}: {
  rejection: PhotoRejection;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <Notice
      tone="warning"
      title={t(`rejections.${rejection}.title`)}
      message={t(`rejections.${rejection}.advice`)}
    >
      {children}
    </Notice>
  );
}
