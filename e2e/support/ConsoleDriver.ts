import type { Simulator } from "@canji/test-server";
import type { Page } from "@playwright/test";

import { captureVariants } from "./captureVariants";

export const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

/** Drives the admin console the way a staff member would. */
export class ConsoleDriver {
  private email = "";

  constructor(
    readonly page: Page,
    private readonly simulator: Simulator,
  ) {}

  openPath(path: string) {
    return this.page.goto(`${this.simulator.url}/admin${path}`);
  }

  /** Signs in as a new staff member, because an authenticator code works only once. */
  async signIn({
    password,
    role = "admin",
  }: { password?: string; role?: string } = {}) {
    await this.openPath("/sign-in");
    const login = await this.simulator.sendRequest(
      "POST",
      `/dev/staff?role=${role}`,
    );
    this.email = login.email;
    await this.submitSignIn(password);
  }

  /** Fills the open sign-in form for the staff member of the last `signIn`. */
  async submitSignIn(password?: string) {
    const login = await this.simulator.sendRequest(
      "GET",
      `/dev/staff?email=${this.email}`,
    );
    await this.submitForm("Sign in", {
      "Work e-mail": login.email,
      Password: password ?? login.password,
      "Authenticator code": login.code,
    });
  }

  openSection(name: string) {
    return this.page
      .getByRole("navigation", { name: "Sections" })
      .getByRole("link", { name })
      .click();
  }

  /** Follows a row, tab or other link of the page's main area. */
  openLink(name: string) {
    return this.page
      .getByRole("main")
      .getByRole("link", { name })
      .first()
      .click();
  }

  async submitSearch(text: string) {
    await this.page.getByRole("searchbox").fill(text);
    await this.page.getByRole("searchbox").press("Enter");
    await this.page.waitForURL(
      (url) => url.searchParams.get("search") === text,
    );
  }

  /** Fills each labelled field, presses the button and waits for the next page. */
  async submitForm(buttonName: string, fields: Record<string, string>) {
    for (const [label, value] of Object.entries(fields)) {
      await this.page.getByLabel(label, { exact: true }).fill(value);
    }
    await Promise.all([
      this.page.waitForEvent("load"),
      this.page.getByRole("button", { name: buttonName, exact: true }).click(),
    ]);
  }

  submitDecision(
    buttonName: string,
    note: string,
    fields: Record<string, string> = {},
  ) {
    return this.submitForm(buttonName, {
      ...fields,
      "Note for the audit log": note,
    });
  }

  /** Signs in as another admin and approves the oldest request about the customer. */
  async approveRequest(customerPhone: string) {
    await this.signIn();
    await this.openSection("Approvals");
    await this.submitSearch(customerPhone);
    await this.submitDecision("Approve", "Checked.");
  }

  async captureScreen(name: string, viewport = DESKTOP_VIEWPORT) {
    await this.page.waitForLoadState();
    await this.page.mouse.move(0, 0);
    await captureVariants(this.page, `console/${name}`, [viewport]);
  }
}
