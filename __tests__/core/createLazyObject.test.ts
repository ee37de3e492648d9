import { createLazyObject } from "../../src/core/createLazyObject";

test("calls only the getter of the property that is read", () => {
  const getUnread = jest.fn();

  const object = createLazyObject({ read: () => 1, unread: getUnread });

  expect(object.read).toBe(1);
  expect(getUnread).not.toHaveBeenCalled();
});

test("spreads like a plain object", () => {
  expect({ ...createLazyObject({ level: () => 1 }) }).toEqual({ level: 1 });
});
