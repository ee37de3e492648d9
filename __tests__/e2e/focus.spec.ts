import { expect, type Page, test } from "@playwright/test";

async function openRunningTimer(page: Page, language = "en") {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`/phone.html?scene=focus-running&language=${language}`);
  await expect(page.locator("body")).toHaveAttribute(
    "data-scene-status",
    "ready",
    { timeout: 120_000 },
  );
}

async function dragTask(page: Page, taskId: number, targetTaskId: number) {
  const target = await page
    .getByTestId(`task-handle-${targetTaskId}`)
    .boundingBox();
  const handle = page.getByTestId(`task-handle-${taskId}`);
  const start = await handle.boundingBox();
  await handle.hover();
  await page.mouse.down();
  // The lifted row is scaled up.
  await expect
    .poll(async () => (await handle.boundingBox()).width)
    .toBeGreaterThan(start.width);
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 20 },
  );
  await expect
    .poll(async () =>
      Math.abs(
        (await page.getByTestId(`task-handle-${targetTaskId}`).boundingBox())
          .y - target.y,
      ),
    )
    .toBeGreaterThan(target.height);
  await page.mouse.up();
}

for (const [language, expectedTitle] of [
  ["en", "Book the car service"],
  ["ar", "حجز صيانة السيارة"],
]) {
  test(`a task dragged to the top becomes the next active task (${language})`, async ({
    page,
  }) => {
    await openRunningTimer(page, language);

    await dragTask(page, 4, 2);
    await expect(page.getByTestId("inbox-task-title").first()).toHaveText(
      expectedTitle,
    );
    await page.getByTestId("complete-active-task").click();

    await expect(page.getByTestId("active-task-title")).toHaveText(
      expectedTitle,
    );
  });
}

test("the ring animates to the remaining share", async ({ page }) => {
  await openRunningTimer(page);
  await expect(page.getByTestId("countdown")).toHaveText("17:32");

  const getHiddenShare = () =>
    page.getByTestId("countdown-arc").evaluate((arc) => {
      const { strokeDashoffset, strokeDasharray } = getComputedStyle(arc);
      return parseFloat(strokeDashoffset) / parseFloat(strokeDasharray);
    });
  await expect.poll(getHiddenShare).toBeCloseTo(448 / 1500);
});
