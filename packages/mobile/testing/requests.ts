import { waitFor } from "@testing-library/react-native";
import { getAdapter } from "axios";

import { createTestServices } from "./createTestServices";

/** For a test that counts renders, where a late reply or a poll would add to the count. */
export function createSuspendableClient() {
  const { httpClient } = createTestServices();
  const sendRequest = getAdapter(httpClient.defaults.adapter);
  let pendingCount = 0;
  let isSuspended = false;

  httpClient.defaults.adapter = (config) => {
    if (isSuspended) {
      return new Promise(() => {});
    }
    pendingCount += 1;
    return sendRequest(config).finally(() => (pendingCount -= 1));
  };

  /** Leaves every new request unanswered, and waits for those in flight. */
  function suspendRequests() {
    isSuspended = true;
    return waitFor(() => expect(pendingCount).toBe(0));
  }

  return { httpClient, suspendRequests };
}
