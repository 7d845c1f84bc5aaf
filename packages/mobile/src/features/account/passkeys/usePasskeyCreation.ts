import {
  useCreatePasskeyOptionsMutation,
  useRegisterPasskeyMutation,
  type PasskeyCreationOptions,
  type PasskeyOptionsRequest,
} from "@canji/api-client";

import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { describeError } from "@/utils/describeError";
import { getDeviceName } from "@/utils/deviceName";

/** Each returned function resolves to false after it has shown why no passkey can be added. */
export function usePasskeyCreation() {
  const { passkeys } = useServices();
  const showToast = useToast();
  const [createOptions] = useCreatePasskeyOptionsMutation();
  const [registerPasskey] = useRegisterPasskeyMutation();

  async function checkSupport() {
    const isSupported = await passkeys.isSupported();
    if (!isSupported) {
      showToast(
        "This phone can’t use passkeys. You can still sign in by e-mail.",
      );
    }
    return isSupported;
  }

  async function createAttestation(options: PasskeyCreationOptions) {
    try {
      const attestation = await passkeys.createCredential(options);
      if (!attestation) {
        showToast("No passkey was added.");
      }
      return attestation;
    } catch (error) {
      showToast(describeError(error));
      return null;
    }
  }

  /** Rejects with the API error. */
  async function createPasskey(passkeyOptionsRequest: PasskeyOptionsRequest) {
    const options = await createOptions({ passkeyOptionsRequest }).unwrap();
    const attestation = await createAttestation(options);
    if (attestation) {
      await registerPasskey({
        passkeyRegistration: { attestation, deviceName: getDeviceName() },
      }).unwrap();
    }
    return attestation !== null;
  }

  return { checkSupport, createPasskey };
}
