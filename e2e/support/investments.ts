import type { AppDriver } from "./AppDriver";

export function openInvestTab(app: AppDriver) {
  return app.pressControl(/Invest$/, "tab");
}

/** Serves every plan with the longest payer (60 characters) and risk (160) that the settings allow. */
export function serveLongestDisclosure(app: AppDriver) {
  return app.page.route(/\/v1\/investment-plans/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const plan of json.items) {
      plan.returnPayer =
        "Sample Operator Asset Management and Trustees (Nigeria) Ltd.";
      plan.riskStatement =
        "Sample text: this investment is not a bank deposit and is not insured. If the operator cannot pay, you may lose the interest and some or all of what you put in.";
    }
    await route.fulfill({ response, json });
  });
}
