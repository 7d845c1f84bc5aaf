import { Banner } from "@/components/Banner";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { OutcomeScreen } from "@/components/OutcomeScreen";
import { VStack } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useProfile } from "@/hooks/useProfile";

export function LostDeviceOutcome({ hadPasskeys }: { hadPasskeys: boolean }) {
  const navigation = useAppNavigation();
  const { status } = useProfile();

  return (
    <OutcomeScreen
      symbol="success"
      title="That device is signed out"
      message={
        hadPasskeys
          ? "Its passkeys no longer work."
          : "No passkey was made or used on it."
      }
    >
      <VStack gap="md">
        <Banner
          tone="warning"
          title="It may still get your codes."
          message="Block its SIM, change your e-mail password, and remove it from your Apple or Google account."
        />
        {status === "active" && (
          <MenuGroup>
            <MenuRow
              icon="keypad"
              label="Change PIN"
              onPress={() => navigation.navigate("ChangePin")}
            />
            <MenuRow
              icon="alertTriangle"
              label="Freeze my account"
              onPress={() => navigation.navigate("FreezeAccount")}
            />
          </MenuGroup>
        )}
      </VStack>
    </OutcomeScreen>
  );
}
