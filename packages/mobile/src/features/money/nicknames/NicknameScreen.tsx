import { useSetNicknameMutation } from "@canji/api-client";
import { useEffect, useState } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DetailList, DetailRow } from "@/components/DetailList";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { Screen } from "@/components/Screen";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/routes";

import { NicknameField } from "./NicknameField";
import { SaveErrorBanner } from "./SaveErrorBanner";

export function NicknameScreen({ navigation, route }: ScreenProps<"Nickname">) {
  const { counterpartyId, nickname, description } = route.params;
  const isOnline = useIsOnline();
  const [text, setText] = useState(nickname ?? "");
  const [setNickname, { isLoading, isSuccess, error }] =
    useSetNicknameMutation();
  const newNickname = text.trim() || null;
  const isChanged = newNickname !== nickname;
  const canSave = isOnline && isChanged;
  const saveNickname = () =>
    void setNickname({
      nicknameRequest: { counterpartyId, nickname: newNickname },
    });

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={nickname ? "Change nickname" : "Add a nickname"}
      footer={
        <Button
          label={nickname && !newNickname ? "Remove nickname" : "Save nickname"}
          disabled={!canSave}
          isLoading={isLoading}
          onPress={saveNickname}
        />
      }
    >
      <OfflineBanner />
      <DetailList>
        <DetailRow label="For" value={description} />
      </DetailList>
      <NicknameField
        helperText="Only you see it: in Activity, Send and Coming up."
        value={text}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={canSave ? saveNickname : undefined}
      />
      <SaveErrorBanner error={error} />
      <DiscardChangesSheet hasChanges={isChanged && !isSuccess} />
    </Screen>
  );
}
