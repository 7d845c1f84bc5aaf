import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { CoinSymbol } from "@/svgs/CoinIllustration";

type StepOutcomeProps = { symbol: CoinSymbol; title: string; message: string };

/** Replaces an identity form once the server has accepted it. */
export function StepOutcome(props: StepOutcomeProps) {
  const navigation = useAppNavigation();
  useAnnouncement(props.title);

  return (
    <Screen
      hasHeader={false}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <EmptyState {...props} />
    </Screen>
  );
}
