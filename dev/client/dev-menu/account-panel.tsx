import { MenuGroup } from '@sparegryde/client/components/ui/menu-group';
import { Section } from '@sparegryde/client/components/ui/section';
import { SegmentedControl } from '@sparegryde/client/components/ui/segmented-control';
import { SwitchRow } from '@sparegryde/client/components/ui/switch-row';
import {
  submitEntitlement,
  synchronizeEntitlement,
} from '@sparegryde/client/services/billing/submit-entitlement';
import { useServices } from '@sparegryde/client/services/services';
import { profileResource } from '@sparegryde/client/stores/profile-store';
import { PAID_TIERS, type PaidTier } from '@sparegryde/domain/schemas/user';
import type { ReactElement } from 'react';
import { getTestEmail, TEST_PASSWORD, TEST_USER_NAMES } from '../../test-users';
import {
  BILLING_BEHAVIORS,
  grantSubscription,
  lapseSubscription,
  resetStoreAccount,
  useFakeBillingStore,
} from '../fake-billing';
import { CommandGroup } from './command-group';

export function AccountPanel(): ReactElement {
  const services = useServices();
  const profile = profileResource.useData();
  const { behavior, isAutoRenewing } = useFakeBillingStore();

  async function grantTier(tier: PaidTier, isTrial: boolean): Promise<void> {
    // The server gives each store account one trial.
    if (isTrial) resetStoreAccount();
    await submitEntitlement(services.api, grantSubscription({ tier, period: 'monthly', isTrial }));
  }

  async function lapseTier(): Promise<void> {
    const tier = profile?.subscription?.tier ?? 'free';
    if (tier === 'free') throw new Error('The user has no subscription of their own');
    // A receipt ends only the tier that it granted, so it first replaces a seeded or granted one.
    await grantTier(tier, false);
    lapseSubscription();
    await synchronizeEntitlement(services);
  }

  return (
    <>
      <CommandGroup
        title="Sign in as"
        commands={TEST_USER_NAMES.map((name) => ({
          label: name,
          run: () => services.auth.signIn(getTestEmail(name), TEST_PASSWORD),
        }))}
      />
      {profile !== null && (
        <CommandGroup
          title={`Tier: ${profile.tier}`}
          footnote="The student tier needs verification; its code arrives under Mail."
          commands={[
            ...PAID_TIERS.map((tier) => ({
              label: `Grant ${tier}`,
              run: () => grantTier(tier, false),
            })),
            { label: 'Start trial', run: () => grantTier('pro', true) },
            { label: 'Lapse', run: lapseTier },
            { label: 'New store account', run: resetStoreAccount },
          ]}
        />
      )}
      <Section title="Billing">
        <SegmentedControl
          label="Billing"
          options={BILLING_BEHAVIORS.map((value) => ({ value, label: value }))}
          value={behavior}
          onChange={(value) => useFakeBillingStore.setState({ behavior: value })}
        />
        <MenuGroup>
          <SwitchRow
            title="Renew at expiry"
            value={isAutoRenewing}
            onChange={(value) => useFakeBillingStore.setState({ isAutoRenewing: value })}
          />
        </MenuGroup>
      </Section>
    </>
  );
}
