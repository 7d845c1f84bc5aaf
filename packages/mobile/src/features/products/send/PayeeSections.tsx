import { InlineEmptyState } from "@/components/EmptyState";
import { Section } from "@/components/Section";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { PayeeRows, type PayeeListProps } from "./PayeeRows";

const MAX_RECENT_COUNT = 8;
const MAX_SAVED_COUNT = 3;
const SAVED_SECTIONS = [
  { kind: "bank_account", title: "Saved accounts", routeName: "BankAccounts" },
  { kind: "address", title: "Saved addresses", routeName: "AddressBook" },
] as const;

/** The latest payees, and then the saved ones that the user has not paid lately. */
export function PayeeSections({ payees, onSelect }: PayeeListProps) {
  const navigation = useAppNavigation();
  const recentPayees = payees.filter(
    ({ recentPaymentCount }) => recentPaymentCount > 0,
  );

  if (payees.length === 0) {
    return (
      <InlineEmptyState
        symbol="person"
        title="Pay anyone in seconds"
        message="Everyone you pay shows up here for next time."
        action={{
          label: "Save a bank account",
          onPress: () => navigation.navigate("AddBankAccount"),
        }}
      />
    );
  }
  return (
    <>
      {recentPayees.length > 0 && (
        <Section title="Recent">
          <PayeeRows
            payees={recentPayees.slice(0, MAX_RECENT_COUNT)}
            onSelect={onSelect}
          />
        </Section>
      )}
      {SAVED_SECTIONS.map(({ kind, title, routeName }) => {
        const savedPayees = payees.filter(
          ({ destination, recentPaymentCount }) =>
            destination.kind === kind && recentPaymentCount === 0,
        );
        return (
          savedPayees.length > 0 && (
            <Section
              key={kind}
              title={title}
              action={{
                label: "See all",
                onPress: () => navigation.navigate(routeName),
              }}
            >
              <PayeeRows
                payees={savedPayees.slice(0, MAX_SAVED_COUNT)}
                onSelect={onSelect}
              />
            </Section>
          )
        );
      })}
    </>
  );
}
