const PERFORMED_WORK_FLAG = 1;
let renderCount = 0;

/** Counts the components that a commit rendered, as React DevTools does. */
function countRenders(fiber): number {
  const hasRendered =
    typeof fiber.type !== "string" && fiber.flags % 2 === PERFORMED_WORK_FLAG;
  let count = Number(hasRendered);
  if (fiber.child === fiber.alternate?.child) return count;
  for (let child = fiber.child; child; child = child.sibling)
    count += countRenders(child);
  return count;
}

// React reads the hook when it is loaded.
globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) =>
    (renderCount += countRenders(root.current)),
};
const testingLibrary = require("@testing-library/react-native");
const { launchRingingApp } = require("../../../test/wakeSteps");

test("a key press, from touch to release, renders at most 12 components", async () => {
  await launchRingingApp();
  const { screen, userEvent } = testingLibrary;
  renderCount = 0;

  await userEvent.press(screen.getByTestId("key-7"));

  expect(screen.getByTestId("math-answer")).toHaveTextContent("7");
  expect(renderCount).toBeGreaterThan(0);
  expect(renderCount).toBeLessThanOrEqual(12);
});
