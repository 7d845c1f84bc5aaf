import { IconBadge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function OtherFundingMethods() {
  const navigation = useAppNavigation();
  return (
    <Section title="Other ways to add money">
      <ListRow
        leading={<IconBadge icon="receive" />}
        title="Receive coins"
        subtitle="From any wallet or exchange"
        hasChevron
        onPress={() => navigation.navigate("Receive", { method: "coins" })}
      />
      <ListRow
        leading={<IconBadge icon="globe" />}
        title="Get dollars from abroad"
        subtitle="From anyone with PayPal"
        hasChevron
        onPress={() => navigation.navigate("Remittance")}
      />
    </Section>
  );
}
