import type { Customer, CustomerOptions, Simulator } from "@canji/test-server";
import type { Page } from "@playwright/test";

import { captureVariants, PHONE_VIEWPORTS } from "./captureVariants";

type Role = Parameters<Page["getByRole"]>[0];

// Playwright scrolls an element with hidden overflow to reach a sliding sheet. A phone cannot.
const CLIP_OVERFLOW_CSS = `[style*="overflow: hidden"] { overflow: clip !important; }`;

/** Drives the dev entry in the browser the way a user would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly simulator: Simulator,
    private readonly previewUrl: string,
  ) {}

  /** Starts the app on the server's date, signed in if `customer` is given, as if by the link `path`. */
  async launchApp(customer?: Pick<Customer, "accessToken">, path = "") {
    const { now } = await this.simulator.advanceClock(0);
    await this.page.clock.setSystemTime(now);
    // Any page of the app's origin gives access to its storage.
    await this.page.goto(`${this.previewUrl}/metadata.json`);
    const items = {
      "canji.apiUrl": this.simulator.url,
      ...(customer && { "canji.accessToken": customer.accessToken }),
    };
    await this.page.evaluate(
      (values) => void Object.assign(localStorage, values),
      items,
    );
    await this.page.goto(this.previewUrl + path);
    await this.page.addStyleTag({ content: CLIP_OVERFLOW_CSS });
  }

  /** Creates a customer and waits until Home has loaded their balances. */
  async openWallet(options: CustomerOptions = {}) {
    const customer = await this.simulator.createCustomer(options);
    await this.launchApp(customer);
    await this.getText(
      /^(Your assets|Fund your wallet to get started\.)$/,
    ).waitFor();
    return customer;
  }

  /** Screens lower in the stack stay in the page, so this matches only visible text. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last();
  }

  getControl(name: string | RegExp, role: Role = "button") {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  pressControl(name: string | RegExp, role: Role = "button") {
    return this.getControl(name, role).click();
  }

  fillField(label: string | RegExp, text: string) {
    return this.getControl(label, "textbox").fill(text);
  }

  dismissKeyboard() {
    return this.page.locator(":focus").blur();
  }

  async typeAmount(amount: string) {
    for (const key of amount) {
      await this.pressControl(key === "." ? "Decimal point" : key);
    }
  }

  async enterPin(pin: string) {
    const pinPad = this.getControl("PIN", "group");
    for (const digit of pin) {
      await pinPad.getByRole("button", { name: digit }).click();
    }
  }

  captureScreen(name: string) {
    return captureVariants(this.page, name, PHONE_VIEWPORTS);
  }

  /** Captures the open screen in airplane mode, then reconnects. */
  async captureOfflineScreen(name: string) {
    await this.page.context().setOffline(true);
    await this.captureScreen(name);
    await this.page.context().setOffline(false);
  }
}
