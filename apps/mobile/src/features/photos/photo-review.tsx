import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApiError, needsConnection } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { NeedsConnection } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/i18n/use-format';

import { isRejection } from './photo-status';
import { PhotoImage, StoredPhoto } from './stored-photo';
import { useDayOneUpload, type PhotoDraft } from './use-day-one-upload';

interface PhotoReviewProps {
  header: ReactNode;
  draft: PhotoDraft;
  submitLabel: string;
  onRetake: () => void;
  /** Called once the photo is read, or when the user goes on without its reading. */
  onDone: () => void;
}

/** Previews a picked photo, uploads it, and reports whether it could be read. */
export function PhotoReview({ header, draft, submitLabel, onRetake, onDone }: PhotoReviewProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const upload = useDayOneUpload(draft);
  const rejection = upload.data !== undefined && isRejection(upload.data) ? upload.data : null;

  function startUpload(): void {
    upload.mutate(undefined, {
      onSuccess(status) {
        if (!isRejection(status)) onDone();
      },
    });
  }

  function keepRejectedPhoto(): void {
    upload.keepPhoto().then(onDone, () => showToast({ message: t('common:saveFailed'), isError: true }));
  }

  function renderActions(): ReactNode {
    if (upload.isPending) return <UploadProgress fraction={upload.progress} onCancel={upload.cancelUpload} />;
    if (rejection) {
      return (
        <>
          <Button label={t('review.retake')} onPress={onRetake} />
          <Button label={t('review.numbersOnly')} variant="link" onPress={keepRejectedPhoto} />
        </>
      );
    }
    return (
      <>
        {upload.isError ? (
          <Button label={t('review.skip')} variant="outline" onPress={onDone} />
        ) : (
          <Button label={submitLabel} isDisabled={upload.isSuccess} onPress={startUpload} />
        )}
        <Button label={t('review.retake')} variant="link" onPress={onRetake} />
      </>
    );
  }

  return (
    <Screen header={header} footer={renderActions()} contentClassName="gap-3 pb-4">
      <View className="min-h-40 flex-1 overflow-hidden rounded-[18px] border border-rule bg-card">
        {upload.isSuccess ? (
          <StoredPhoto
            photoId={draft.id}
            accessibilityLabel={t('preview')}
            contentFit="contain"
            className="flex-1"
          />
        ) : (
          <PhotoImage uri={draft.fileUri} accessibilityLabel={t('preview')} contentFit="contain" />
        )}
      </View>
      {rejection && (
        <Notice
          tone="warning"
          title={t(`rejections.${rejection}.title`)}
          message={t(`rejections.${rejection}.advice`)}
        />
      )}
      {upload.isError && <UploadError error={upload.error} onRetry={startUpload} />}
      {!rejection && !upload.isError && (
        <Text variant="secondary" className="text-center">
          {t('review.hint')}
        </Text>
      )}
    </Screen>
  );
}

function UploadProgress({ fraction, onCancel }: { fraction: number; onCancel: () => void }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { formatPercent } = useFormat();
  const label = t(fraction < 1 ? 'review.uploading' : 'review.reading');
  return (
    <>
      <View className="min-h-14 justify-center gap-2">
        <View className="flex-row justify-between">
          <Text variant="overline" tone="foreground" aria-live="polite">
            {label}
          </Text>
          <Text variant="data" tone="accent">
            {formatPercent(fraction * 100)}
          </Text>
        </View>
        <ProgressBar label={label} fraction={fraction} className="h-1.5" />
      </View>
      <Button label={t('common:actions.cancel')} variant="link" onPress={onCancel} />
    </>
  );
}

function getErrorName(error: Error) {
  const status = error instanceof ApiError ? error.status : null;
  if (status === 413) return 'tooLarge';
  if (status === 415) return 'undecodable';
  return status === 429 ? 'rateLimited' : 'uploadFailed';
}

function UploadError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  if (needsConnection(error)) return <NeedsConnection message={t('review.offline')} onRetry={onRetry} />;
  const errorName = getErrorName(error);
  const canRetry = errorName === 'rateLimited' || errorName === 'uploadFailed';
  return (
    <Notice tone="danger" message={t(`errors.${errorName}`)}>
      {canRetry && (
        <Button label={t('common:actions.retry')} variant="outline" size="small" onPress={onRetry} />
      )}
    </Notice>
  );
}
