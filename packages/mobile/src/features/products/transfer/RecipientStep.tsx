import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { Screen } from "@/components/Screen";

import { ModeControl } from "./ModeControl";
import { RecipientField } from "./RecipientField";
import type { TransferForm } from "./useTransferForm";

export function RecipientStep({ form }: { form: TransferForm }) {
  return (
    <Screen
      title={<ModeControl form={form} />}
      footer={
        <Button
          label="Continue"
          disabled={!form.lookup.recipient}
          onPress={() => form.setIsChoosingRecipient(false)}
        />
      }
    >
      <OfflineBanner />
      <RecipientField form={form} />
      {form.mode === "request" && (
        <MenuGroup>
          <MenuRow
            icon="link"
            label="Make a link instead"
            onPress={form.selectLink}
          />
        </MenuGroup>
      )}
    </Screen>
  );
}
