import type { Customer, CustomerOptions } from "@canji/test-server";
import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import type { Services } from "@/services/Services";

import { createTestServices, offlineNetwork } from "./createTestServices";
import { simulator } from "./simulator";

/** Starts the whole app against the worker's server, signed in if `customer` is given. */
export async function renderApp(
  customer?: Customer,
  overrides: Partial<Services> = {},
) {
  const services = { ...createTestServices(), ...overrides };
  if (customer) {
    await services.tokenStorage.saveToken(customer.accessToken);
  }
  render(<App services={services} />);
  return services;
}

/** Starts the app on a phone that reports no connection and fails every request. */
export function renderOfflineApp(customer: Customer) {
  const { httpClient } = createTestServices();
  httpClient.interceptors.request.use(() =>
    Promise.reject(new Error("offline")),
  );
  return renderApp(customer, { httpClient, network: offlineNetwork });
}

/** Creates a customer and waits until Home has loaded their balances. */
export async function openWallet(
  options: CustomerOptions = {},
  overrides: Partial<Services> = {},
) {
  const customer = await simulator.createCustomer(options);
  const services = await renderApp(customer, overrides);
  await screen.findByText(/^(Your assets|Fund your wallet to get started\.)$/);
  return { customer, services };
}
