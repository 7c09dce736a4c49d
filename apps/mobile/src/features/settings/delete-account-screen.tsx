import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { RequestError } from '@/features/auth/request-error';
import { useAccount } from '@/features/auth/use-account';
import { useAuth } from '@/features/auth/use-auth';
import { useEntitlement } from '@/hooks/use-entitlement';

import { ExportRow } from './export-row';

const DELETED_DATA = ['training', 'body', 'nutrition', 'access'] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const { deleteAccount } = useAuth();
  const { data: entitlement } = useEntitlement();
  const [typedEmail, setTypedEmail] = useState('');
  const [hasMismatch, setHasMismatch] = useState(false);
  const deletion = useMutation({
    networkMode: 'always',
    async mutationFn() {
      await deleteAccount(account);
      showToast({ message: t('deleteAccount.done') });
    },
  });

  function changeEmail(text: string): void {
    setTypedEmail(text);
    setHasMismatch(false);
  }

  function submitDeletion(): void {
    if (typedEmail.trim().toLowerCase() === account.user.email.toLowerCase()) deletion.mutate();
    else setHasMismatch(true);
  }

  return (
    <Screen
      layout="form"
      header={<Header title={t('deleteAccount.title')} />}
      footer={
        deletion.isError ? (
          <RequestError error={deletion.error} onRetry={submitDeletion} />
        ) : (
          <Button
            label={t('deleteAccount.submit')}
            variant="danger"
            onPress={submitDeletion}
            isDisabled={typedEmail.trim() === ''}
            isBusy={deletion.isPending}
          />
        )
      }
    >
      <Card className="border-danger/40 bg-danger/5">
        <Text variant="rowTitle">{t('deleteAccount.message')}</Text>
        {DELETED_DATA.map((key) => (
          <View key={key} className="flex-row gap-2.5">
            <Icon icon={X} size={18} tone="danger" />
            <Text variant="secondary" className="flex-1">
              {t(`deleteAccount.data.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
      <TextField
        label={t('deleteAccount.emailLabel')}
        hint={account.user.email}
        error={hasMismatch ? t('deleteAccount.emailMismatch', { email: account.user.email }) : undefined}
        value={typedEmail}
        onChangeText={changeEmail}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {entitlement?.renews && <Notice tone="warning" message={t('deleteAccount.subscription')} />}
      <View className="border-t border-rule">
        <ExportRow />
      </View>
    </Screen>
  );
}
