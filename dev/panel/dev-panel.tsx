import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { ScheduledNotification } from '@/services/notifier';
import type { FakeServices } from '../fakes';
import { OUTCOME_OPTIONS, setOutcome, useOutcomes, type OutcomeName, type Outcomes } from '../fakes/outcomes';
import { createSignInPath } from '../post-dev-route';
import { TEST_LOGINS, type TestLogin } from '../seed/test-logins';

function OutcomeChips({ name, title }: { name: OutcomeName; title: string }): ReactNode {
  const options: readonly Outcomes[OutcomeName][] = OUTCOME_OPTIONS[name];
  const selectedOption = useOutcomes((outcomes) => outcomes[name]) ?? options[0];
  return (
    <Section title={title} className="gap-1.5">
      <View className="flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            spokenLabel={`${title}: ${option}`}
            isSelected={option === selectedOption}
            onPress={() => setOutcome(name, option)}
            className="min-h-7 px-2"
          />
        ))}
      </View>
    </Section>
  );
}

function PendingNotifications({ notifier }: Pick<FakeServices, 'notifier'>): ReactNode {
  const [notifications, setNotifications] = useState<ScheduledNotification[] | null>(null);
  function openNotification(id: string): void {
    notifier.openNotification(id);
    setNotifications(notifier.listScheduled());
  }
  return (
    <View>
      <Button
        label="List pending notifications"
        variant="outline"
        size="small"
        onPress={() => setNotifications(notifier.listScheduled())}
      />
      {notifications && <Text variant="hint">{`${notifications.length} pending`}</Text>}
      {notifications?.slice(0, 5).map(({ id, title, timestamp }) => (
        <ListRow
          key={id}
          title={title}
          hint={new Date(timestamp).toLocaleString()}
          onPress={() => openNotification(id)}
        />
      ))}
    </View>
  );
}

export function DevPanel({ services }: { services: FakeServices }): ReactNode {
  async function signIn({ email, locale }: TestLogin): Promise<void> {
    const path = await createSignInPath(services.apiUrl, email, locale);
    await services.tokenStore.clear();
    window.location.assign(path);
  }

  async function expirePurchase(): Promise<void> {
    await services.billing.simulateExpiry();
    // The app asks the store for its entitlement at launch.
    window.location.reload();
  }

  return (
    <ScrollView contentContainerClassName="gap-5 p-4">
      <Section title="Test logins" className="gap-0">
        {TEST_LOGINS.map((login) => (
          <ListRow key={login.email} title={login.label} hint={login.email} onPress={() => signIn(login)} />
        ))}
      </Section>
      <OutcomeChips name="billing" title="Purchase" />
      <Button label="Expire the subscription now" variant="outline" size="small" onPress={expirePurchase} />
      <OutcomeChips name="appleSignIn" title="Apple sign-in" />
      <OutcomeChips name="activity" title="Health data" />
      <OutcomeChips name="notificationPermission" title="Notification permission" />
      <OutcomeChips name="exactAlarms" title="Exact alarms" />
      <PendingNotifications notifier={services.notifier} />
    </ScrollView>
  );
}
