import { AmountText } from "@/components/AmountText";
import { InlineEmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Skeleton } from "@/components/Skeleton";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatCount } from "@/utils/formatText";

import { OptionGrid } from "./OptionGrid";
import type { BillForm } from "./useBillForm";

export function PlanPicker({ form }: { form: BillForm }) {
  const { provider, plansQuery, values, setValue } = form;
  if (!provider) {
    return (
      <InlineEmptyState
        symbol="search"
        title="Plans will show here"
        message="Choose from the list above to see today’s prices."
      />
    );
  }

  return (
    <QueryView
      query={{ ...plansQuery, data: plansQuery.currentData }}
      subject={`the ${provider.name} plans`}
      isInline
      skeleton={<PlanSkeleton />}
    >
      {({ items }) =>
        items.length === 0 ? (
          <InlineEmptyState
            symbol="search"
            title="No plans right now"
            message={`${provider.name} has no plans on sale at the moment.`}
            action={{ label: "Check again", onPress: plansQuery.refetch }}
          />
        ) : (
          <OptionGrid
            label="Plan"
            columnCount={3}
            options={items}
            selectedCode={values.planCode}
            onSelect={(code) => setValue("planCode", code)}
            renderOption={({ name, priceNgn, validityDays }) => (
              <>
                <Text variant="bodyStrong" align="center">
                  {name}
                </Text>
                <AmountText
                  amount={priceNgn}
                  code="NGN"
                  variant="labelStrong"
                  color="link"
                  precision="compact"
                  isAlwaysVisible
                />
                <Text variant="caption" color="textMuted">
                  {formatCount(validityDays, "day")}
                </Text>
              </>
            )}
          />
        )
      }
    </QueryView>
  );
}

function PlanSkeleton() {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Loading"
      justify="space-between"
      gap="sm"
      wraps
    >
      {Array.from({ length: 6 }, (_, index) => (
        <Skeleton key={index} width="31%" height={96} />
      ))}
    </Row>
  );
}
