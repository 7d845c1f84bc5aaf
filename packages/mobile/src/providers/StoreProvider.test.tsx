import { useGetSupportContactQuery } from "@canji/api-client";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { emitAppState } from "@testing/actions";
import { createTestServices } from "@testing/createTestServices";

import { ServicesContext } from "@/hooks/useServices";

import { StoreProvider } from "./StoreProvider";

it.each([
  ["inactive", 0],
  ["background", 1],
])(
  "after AppState %p, reloads a query %d times",
  async (state, expectedCount) => {
    const services = createTestServices();
    const { result } = renderHook(() => useGetSupportContactQuery(), {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <StoreProvider>{children}</StoreProvider>
        </ServicesContext>
      ),
    });
    await waitFor(() => expect(result.current?.isSuccess).toBe(true));
    const sendRequest = jest.spyOn(services.httpClient, "request");

    await act(async () => [state, "active"].forEach(emitAppState));

    expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
  },
);
