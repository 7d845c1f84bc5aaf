import { Chip } from "@/components/Chip";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { RootParamList } from "@/routes";

export function NicknameChip(params: RootParamList["Nickname"]) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { nickname } = params;
  return (
    <Chip
      icon="edit"
      label={nickname ?? "Add nickname"}
      accessibilityLabel={nickname ? `Nickname: ${nickname}` : undefined}
      disabled={!isOnline}
      onPress={() => navigation.navigate("Nickname", params)}
    />
  );
}
