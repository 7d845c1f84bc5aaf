import type { PropsWithChildren } from "react";

import { Monogram } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { VStack, HStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";
import { maxFontScales } from "@/theme";
import { formatDate } from "@/utils/formatDate";
import { formatPhone } from "@/utils/phone";

import { useEmailVerification } from "./useEmailVerification";

export function ProfileScreen({ navigation }: ScreenProps<"Profile">) {
  const { legalName, phone, email, emailVerified, kycTier, createdAt } =
    useProfile();

  return (
    <Screen title="Profile">
      <OfflineBanner message="Reconnect to make changes." />
      <Card background="header" hasMotif>
        <HStack gap="lg">
          <Monogram name={legalName} tone="accent" size={64} />
          <VStack flex={1} gap="xs">
            <Text
              variant="button"
              color="white"
              maxFontSizeMultiplier={maxFontScales.prominent}
            >
              {legalName ?? formatPhone(phone)}
            </Text>
            <Text
              variant="caption"
              color="onHeaderMuted"
            >{`With Canji since ${formatDate(createdAt)}`}</Text>
          </VStack>
        </HStack>
      </Card>
      <ContactCard label="Phone number" value={formatPhone(phone)} isVerified />
      <ContactCard
        label="E-mail"
        value={email ?? "No e-mail address"}
        isVerified={emailVerified}
      >
        {email !== null && !emailVerified && <EmailVerificationPrompt />}
      </ContactCard>
      <MenuGroup>
        <MenuRow
          icon="smartphone"
          label="Change phone number"
          onPress={() => navigation.navigate("ChangePhone")}
        />
        <MenuRow
          icon="email"
          label={email === null ? "Add e-mail" : "Change e-mail"}
          onPress={() => navigation.navigate("ChangeEmail")}
        />
        <MenuRow
          icon="shield"
          label="Identity"
          value={kycTier === 0 ? "Not verified" : `Tier ${kycTier}`}
          onPress={() => navigation.navigate("Identity")}
        />
      </MenuGroup>
    </Screen>
  );
}

type ContactCardProps = { label: string; value: string; isVerified: boolean };

function ContactCard({
  label,
  value,
  isVerified,
  children,
}: PropsWithChildren<ContactCardProps>) {
  return (
    <Card isOutlined gap="md">
      <VStack gap="xs">
        <HStack justify="space-between" wraps>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          {isVerified ? (
            <StatusTag label="Verified" tone="success" icon="check" />
          ) : (
            <StatusTag label="Not verified" tone="warning" />
          )}
        </HStack>
        <Text variant="bodyStrong">{value}</Text>
      </VStack>
      {children}
    </Card>
  );
}

function EmailVerificationPrompt() {
  return (
    <>
      <Text variant="caption" color="textMuted">
        Verify it now, so you can sign in even if you lose this phone.
      </Text>
      <Button size="small" {...useEmailVerification()} />
    </>
  );
}
