import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

import type { ChangeRestriction } from "./useChangeRestriction";

type RestrictionScreenProps = { title: string; restriction: ChangeRestriction };

/** Takes the place of a form that the server would refuse. */
export function RestrictionScreen({
  title,
  restriction,
}: RestrictionScreenProps) {
  return (
    <Screen title={title}>
      <EmptyState symbol="lock" {...restriction} />
    </Screen>
  );
}
