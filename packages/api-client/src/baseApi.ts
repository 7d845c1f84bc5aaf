import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { create, isAxiosError, type AxiosInstance } from "axios";

import { toApiError, type ApiError } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;
// The largest file takes minutes on a weak connection.
export const TRANSFER_TIMEOUT_MS = 180_000;

type ApiRequest = {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
  responseType?: "arraybuffer";
  timeoutMs?: number;
};

export type HttpClient = AxiosInstance;

/** The thunk extra argument that the store must supply. */
export type ApiThunkExtra = {
  httpClient: HttpClient;
  getAccessToken: () => string | null;
  onUnauthenticated: () => void;
};

export function createHttpClient(baseUrl: string): HttpClient {
  return create({
    baseURL: baseUrl,
    // FastAPI reads a list as a repeated key, without brackets.
    paramsSerializer: { indexes: null },
  });
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, headers, timeoutMs = REQUEST_TIMEOUT_MS, ...request },
  { extra, signal },
) => {
  const { httpClient, getAccessToken, onUnauthenticated } =
    extra as ApiThunkExtra; // RTK Query types extra as unknown.
  const accessToken = getAccessToken();
  try {
    const response = await httpClient.request<unknown>({
      ...request,
      data: body,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      timeout: timeoutMs,
      signal,
    });
    // A reply for an earlier session must not reach the current user's cache.
    return accessToken === getAccessToken()
      ? { data: response.data }
      : { error: { code: "unauthenticated", details: {} } };
  } catch (error) {
    const response = isAxiosError<unknown>(error) ? error.response : undefined;
    if (!response) {
      return { error: { code: "unreachable", details: {} } };
    }
    // A late 401 for an earlier session must not end the current one.
    if (response.status === 401 && accessToken === getAccessToken()) {
      onUnauthenticated();
    }
    return { error: toApiError(response.data) };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
