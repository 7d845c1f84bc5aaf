import { useGetRemittanceProfileQuery } from "@canji/api-client";
import type { ReactNode } from "react";

import { MenuGroup, MenuRow } from "@/components/Menu";
import { QrCardSkeleton } from "@/components/QrCard";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { formatPayLinkMessage } from "@/features/products/remittance/HandleCard";
import { RemittanceInstructions } from "@/features/products/remittance/RemittanceInstructions";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { IdentifierCard } from "./IdentifierCard";
import { ReceiveActions } from "./ReceiveActions";

export function ReceivePayPal({ methodControl }: { methodControl: ReactNode }) {
  const navigation = useAppNavigation();
  const query = useGetRemittanceProfileQuery();

  return (
    <Screen
      title="Receive"
      footer={
        <ReceiveActions
          shareMessage={query.data && formatPayLinkMessage(query.data.payUrl)}
          canRequest={query.data !== undefined}
          onRequest={() => navigation.navigate("PayPalLink")}
        />
      }
    >
      {methodControl}
      <QueryView
        query={query}
        subject="your link"
        skeleton={<QrCardSkeleton />}
      >
        {(profile) => (
          <>
            <IdentifierCard
              label="Link"
              codeValue={profile.payUrl}
              text={profile.handle}
              copyValue={profile.payUrl}
              caption="Your link for dollars through PayPal"
            />
            <MenuGroup>
              <MenuRow
                icon="globe"
                label="Money from abroad"
                onPress={() => navigation.navigate("Remittance")}
              />
            </MenuGroup>
            <RemittanceInstructions profile={profile} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
