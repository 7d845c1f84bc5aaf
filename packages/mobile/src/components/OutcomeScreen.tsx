import type { PropsWithChildren } from "react";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { CoinSymbol } from "@/svgs/CoinIllustration";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

type OutcomeScreenProps = {
  symbol: CoinSymbol;
  title: string;
  message: string;
};

/** Replaces a form that moves no money, once the server has accepted it. */
export function OutcomeScreen(props: PropsWithChildren<OutcomeScreenProps>) {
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
