import { useState, type ReactNode } from 'react';
import { useEntitlement } from '@/hooks/use-entitlement';
import { MembershipScreen } from './membership-screen';
import { OfferScreen } from './offer-screen';
import { useAccess } from './use-access';

export function PaywallScreen(): ReactNode {
  const { isEntitled } = useAccess();
  const { data: entitlement } = useEntitlement();
  // The offer stays on screen after a purchase, until it has returned to Home.
  const [wasEntitledOnOpen] = useState(isEntitled);
  return wasEntitledOnOpen && isEntitled && entitlement ? (
    <MembershipScreen entitlement={entitlement} />
  ) : (
    <OfferScreen />
  );
}
