import type { Passkeys } from "@/services/passkeys";

import { createTestServices } from "./createTestServices";

/** Services whose API replies list one passkey, because Jest has no authenticator to register one. */
export function createPasskeyServices(overrides: Partial<Passkeys> = {}) {
  const { httpClient, passkeys } = createTestServices();
  httpClient.interceptors.response.use((response) => {
    if (response.config.url === "/v1/passkeys") {
      response.data.items.push({ id: "id" });
    }
    response.data.allowCredentials?.push({ id: "id", type: "public-key" });
    return response;
  });
  return {
    httpClient,
    passkeys: { ...passkeys, isSupported: async () => true, ...overrides },
  };
}
