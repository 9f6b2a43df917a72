import { router, type Href } from 'expo-router';
import type { ComponentProps } from 'react';

import { Column, Columns, ListRow, RowGroup, Screen } from '@/components/ui';
import { planSummary, useAccess } from '@/features/billing';
import { SignOutButton, useAccount } from '@/features/user-account';
import { useProfile } from '@/hooks/use-books';
import { useHasAccounts } from '@/hooks/use-ledger';
import { useOpenSession } from '@/providers/use-session';

export function SettingsScreen() {
  const profile = useProfile();
  const { saved } = useOpenSession();
  const { email } = useAccount().data ?? saved;

  return (
    <Screen
      eyebrow={profile.business_name}
      title="Settings"
      subtitle={`Signed in as ${email}`}
      underMore
    >
      <Columns>
        <Column>
          <RowGroup label="Business">
            <LinkRow
              to="/settings/profile"
              icon="briefcase-outline"
              title="Profile"
              subtitle={`${profile.business_name} · ${profile.tax_year}`}
            />
            <LinkRow
              to="/settings/profile"
              icon="image-outline"
              title="Logo and payment link"
              subtitle={profile.payment_link ?? 'What your invoices carry'}
            />
            <LinkRow
              to="/settings/invoice-details"
              icon="document-text-outline"
              title="Invoice details"
              subtitle="Your address, terms and how to pay you"
            />
            <LinkRow
              to="/upgrade"
              icon="sparkles-outline"
              title="Subscription"
              subtitle={planSummary(useAccess()).title}
            />
          </RowGroup>
          <RowGroup label="Books">
            {useHasAccounts() && (
              <LinkRow
                to="/accounts"
                icon="wallet-outline"
                title="Accounts"
                subtitle="Your statements, month by month"
              />
            )}
            <LinkRow
              to="/settings/categories"
              icon="pricetags-outline"
              title="Categories"
              subtitle="Add, rename and archive"
            />
            <LinkRow
              to="/settings/rules"
              icon="flash-outline"
              title="Rules"
              subtitle="How imported rows are filed"
            />
          </RowGroup>
        </Column>
        <Column>
          <RowGroup label="Your data">
            <LinkRow
              to="/settings/sync"
              icon="sync-outline"
              title="Sync"
              subtitle="Status, and anything that needs you"
            />
            <LinkRow
              to="/settings/export"
              icon="download-outline"
              title="Export all data"
              subtitle="Spreadsheets and receipts in one ZIP"
            />
            <LinkRow
              to="/settings/privacy"
              icon="shield-checkmark-outline"
              title="Privacy"
              subtitle="Your data is not sold"
            />
          </RowGroup>
          <RowGroup label="Account">
            <LinkRow
              to="/settings/password"
              icon="key-outline"
              title="Password"
              subtitle="Set or change it"
            />
            <LinkRow
              to="/settings/delete-account"
              icon="trash-outline"
              tone="negative"
              title="Delete account"
              subtitle="Erases your books everywhere"
            />
          </RowGroup>
          <SignOutButton />
        </Column>
      </Columns>
    </Screen>
  );
}

function LinkRow({ to, ...row }: ComponentProps<typeof ListRow> & { to: Href }) {
  return <ListRow {...row} onPress={() => router.push(to)} />;
}
