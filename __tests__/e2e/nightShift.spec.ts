import { expect, type Page, test } from "@playwright/test";

import { evaluateExpression } from "../../dev/alarms/evaluateExpression";

test.use({ timezoneId: "Europe/London" });

let phone;

async function setClock(page: Page, dateTime: string) {
  await page.getByLabel("Date and time").fill(dateTime);
  await page.getByRole("button", { name: "Set clock" }).click();
}

/** Clicks the last visible element with each test ID, or with each text. */
async function clickElements(...selectors: (string | RegExp)[]) {
  for (const selector of selectors) {
    const matches =
      typeof selector === "string"
        ? phone.getByTestId(selector)
        : phone.getByText(selector);
    await matches.filter({ visible: true }).last().click();
  }
}

async function completeOnboarding() {
  await clickElements(/^Plan my day$/, /^Female$/);
  for (const [index, text] of ["29", "2", "1992", "165", "68,5"].entries())
    await phone.getByRole("textbox").nth(index).fill(text);
  await clickElements("body-continue", "lifestyle-continue", "work-continue");
  await clickElements(/^Allow and finish$/);
}

async function chooseRotation() {
  await clickElements("tab-more", "schedule-card", "edit-pattern");
  await clickElements(/^Rotation$/, /^2 days, 2 nights/, "save-button");
  await clickElements("back-button");
}

async function subscribeAndPair(page: Page) {
  await clickElements("buddy-card", /^Create a code$/, /^Subscribe$/);
  const code = await phone.getByTestId("pairing-code").innerText();
  await page.getByLabel("Pairing code").fill(code.replace(/\D/g, ""));
  await page.getByRole("button", { name: "Enter code" }).click();
  await expect(phone.getByText("You’re paired")).toBeVisible();
  await clickElements("back-button");
}

test("on AlarmKit, a night worker's miss after the clock change alerts the buddy", async ({
  page,
}) => {
  phone = page.frameLocator("#phone");
  await page.goto("/");
  // The clocks go forward on 28 March, the first night of a rotation from the 26th.
  await setClock(page, "2027-03-26T12:00");
  await completeOnboarding();
  await chooseRotation();
  await page.getByLabel("Platform").selectOption("alarmKit");
  await subscribeAndPair(page);
  await clickElements("tab-today", "next-alarm", /^Skip once$/, "back-button");
  await clickElements("tab-more", "settings-button", "settings-barcode");
  await clickElements(/^Scan to stop the alarm$/);
  await expect(phone.getByText("Try a practice scan")).toBeVisible();

  await page.getByRole("button", { name: "Skip to next alarm" }).click();
  await expect(page.getByText(/Sunday,? 28 March 2027 at 17:30/)).toBeVisible();
  const problem = await phone.getByTestId("math-problem").innerText();
  for (const key of [...String(evaluateExpression(problem)), "submit"])
    await clickElements(`key-${key}`);
  await expect(phone.getByTestId("wake-barcode-screen")).toBeVisible();
  await page.getByRole("button", { name: "Scan barcode" }).click();
  await expect(phone.getByTestId("wake-countdown-screen")).toBeVisible();
  await page.getByRole("button", { name: "+10 min" }).click();

  await expect(phone.getByText("Backup alarm")).toBeVisible();
  await expect(
    page.getByLabel("Friend’s notifications").getByRole("listitem"),
  ).toHaveText([/^17:3\d Your friend didn't wake up$/]);
});
