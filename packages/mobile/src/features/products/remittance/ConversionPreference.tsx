import {
  useUpdateRemittanceProfileMutation,
  type RemittanceProfileResponse,
} from "@canji/api-client";

import { ErrorBanner } from "@/components/Banner";
import { SegmentedControl } from "@/components/SegmentedControl";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatPercent } from "@/utils/formatAmount";

const SEGMENTS = [
  { value: "keep", label: "Keep as dollars" },
  { value: "convert", label: "Convert to Naira" },
] as const;

export function ConversionPreference({
  profile,
}: {
  profile: RemittanceProfileResponse;
}) {
  const isOnline = useIsOnline();
  const [updateProfile, { originalArgs, error, isLoading }] =
    useUpdateRemittanceProfileMutation();
  // The choice shows at once, and reverts if it is not saved.
  const { convertToNgn } =
    originalArgs && !error ? originalArgs.remittanceProfileUpdate : profile;

  return (
    <VStack gap="sm">
      <Text variant="label" color="textMuted">
        When dollars arrive
      </Text>
      <SegmentedControl
        segments={SEGMENTS}
        value={convertToNgn ? "convert" : "keep"}
        disabled={!isOnline || isLoading}
        onChange={(value) =>
          updateProfile({
            remittanceProfileUpdate: { convertToNgn: value === "convert" },
          })
        }
      />
      {convertToNgn && (
        <Text variant="caption" color="textMuted">
          At the rate when they’re credited, with a{" "}
          {formatPercent(profile.conversionFeePct)} fee.
        </Text>
      )}
      <ErrorBanner error={error} />
    </VStack>
  );
}
