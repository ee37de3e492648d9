import { readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";

const FIXTURE_PATH = "test/fixtures/backup-1.0.0.json";

test("a new phone imports a file, exports it after a restart, and deletes it", async ({
  page,
}) => {
  const phone = page.frameLocator("#phone");
  await page.goto("/");
  await page.getByLabel("Date and time").fill("2027-01-11T12:35");
  await page.getByRole("button", { name: "Set clock" }).click();

  await phone.getByTestId("restore-entry").click();
  const fileChooser = page.waitForEvent("filechooser");
  await phone.getByTestId("import-button").click();
  await (await fileChooser).setFiles(FIXTURE_PATH);
  await phone.getByTestId("confirm-button").click();
  await expect(phone.getByText("Your data is restored")).toBeVisible();

  await page.reload();
  await phone.getByTestId("settings-button").click();
  await phone.getByTestId("settings-data").click();
  await phone.getByTestId("export-button").click();
  const download = page.waitForEvent("download");
  await phone.getByTestId("confirm-button").click();
  const exportedText = readFileSync(await (await download).path(), "utf8");
  const { settings, tables } = JSON.parse(readFileSync(FIXTURE_PATH, "utf8"));
  expect(JSON.parse(exportedText)).toMatchObject({ settings, tables });

  const storesTaskTitle = async () =>
    JSON.stringify(await page.context().storageState()).includes(
      "Call the bank",
    );
  expect(await storesTaskTitle()).toBe(true);
  await phone.getByTestId("delete-all-button").click();
  await phone.getByTestId("confirm-button").click();
  await expect(phone.getByTestId("welcome-screen")).toBeVisible();
  expect(await storesTaskTitle()).toBe(false);
});
