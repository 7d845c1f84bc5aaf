import type { LoanTermResponse } from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { formatPercent } from "@/utils/formatAmount";
import { formatCount } from "@/utils/formatText";

export function LoanTermList({ terms }: { terms: LoanTermResponse[] }) {
  return (
    <Section title="What a loan costs">
      {terms.map(({ tenorDays, ratePct, yearlyRatePct }) => (
        <ListRow
          key={tenorDays}
          leading={<IconBadge icon="calendar" />}
          title={formatCount(tenorDays, "day")}
          subtitle={`Same as ${formatPercent(yearlyRatePct)} a year`}
          trailing={
            <>
              <Text variant="heading">{formatPercent(ratePct)}</Text>
              <Text variant="caption" color="textMuted">
                flat
              </Text>
            </>
          }
        />
      ))}
    </Section>
  );
}
