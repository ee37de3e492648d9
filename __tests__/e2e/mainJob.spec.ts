import { expect, test } from "@playwright/test";

import { evaluateExpression } from "../../dev/alarms/evaluateExpression";

let phone;

test.beforeEach(async ({ page }) => {
  phone = page.frameLocator("#phone");
  await page.goto("/");
  await page.getByLabel("Date and time").fill("2027-01-11T12:00");
  await page.getByRole("button", { name: "Set clock" }).click();
});

function pressButton(name) {
  return phone.getByRole("button", { name, exact: true }).click();
}

async function enterBodyDetails() {
  await pressButton("Plan my day");
  await phone.getByRole("radio", { name: "Male", exact: true }).click();
  const textByLabel = {
    Day: "1",
    Month: "6",
    Year: "1996",
    Height: "180",
    Weight: "80",
  };
  for (const [name, text] of Object.entries(textByLabel))
    await phone.getByRole("textbox", { name }).fill(text);
}

async function completeOnboarding() {
  await enterBodyDetails();
  for (const step of ["body", "lifestyle", "work"])
    await phone.getByTestId(`${step}-continue`).click();
  await pressButton("Allow and finish");
  await expect(phone.getByText("Ready to ring")).toBeVisible();
}

async function ringAlarm(page) {
  await completeOnboarding();
  await page.getByRole("button", { name: "Skip to next alarm" }).click();
  await expect(phone.getByTestId("keypad")).toBeVisible();
}

async function solveProblem() {
  const answer = evaluateExpression(
    await phone.getByTestId("math-problem").innerText(),
  );
  for (const digit of String(answer))
    await phone.getByTestId(`key-${digit}`).click();
  await phone.getByTestId("key-submit").click();
}

test("a new user's work hours give the wake time and three bedtimes", async () => {
  await completeOnboarding();

  await expect(phone.getByTestId("next-wake")).toContainText(
    /Alarm at 07:30.*22:15.*23:45.*01:15/,
  );
});

test("ignoring the awake check brings the backup alarm", async ({ page }) => {
  await ringAlarm(page);
  await solveProblem();
  await pressButton("I’m awake");
  await expect(page.getByRole("status")).toBeHidden();

  await page.getByRole("button", { name: "+10 min" }).click();

  await expect(phone.getByTestId("keypad")).toBeVisible();
  await expect(page.getByRole("status")).toHaveText("Playing beep at 100%");
});

test("a reload during onboarding keeps what was typed", async ({ page }) => {
  await enterBodyDetails();

  await page.reload();

  await expect(phone.getByRole("textbox", { name: "Weight" })).toHaveValue(
    "80",
  );
});

test("a reload keeps the day's progress", async ({ page }) => {
  await completeOnboarding();
  await phone.getByRole("checkbox", { name: "Done: Lunch" }).click();

  await page.reload();

  await expect(
    phone.getByRole("checkbox", { name: "Done: Lunch" }),
  ).toBeChecked();
});

test("a reload does not end a ringing alarm", async ({ page }) => {
  await ringAlarm(page);

  await page.reload();

  await expect(phone.getByTestId("keypad")).toBeVisible();
});

test("Arabic mirrors the layout", async () => {
  await pressButton("العربية");

  await expect(phone.locator("html")).toHaveAttribute("dir", "rtl");
});

test("Arabic does not mirror the keypad", async ({ page }) => {
  await pressButton("العربية");
  await expect(phone.locator("html")).toHaveAttribute("dir", "rtl");
  await expect(phone.getByTestId("welcome-screen")).toBeVisible();
  await page.getByRole("button", { name: "Load sample data" }).click();
  await expect(phone.getByText("جاهز للرنين")).toBeVisible();

  await page.getByRole("button", { name: "Skip to next alarm" }).click();

  const firstKey = await phone.getByTestId("key-1").boundingBox();
  const thirdKey = await phone.getByTestId("key-3").boundingBox();
  expect(firstKey.x).toBeLessThan(thirdKey.x);
});
