import type { Stub } from "./stub";

/** React's work tags for function, class, forwardRef and simple memo components. */
const COMPONENT_TAGS = [0, 1, 11, 15];
const PERFORMED_WORK_FLAG = 1;

interface ComponentType {
  name?: string;
  displayName?: string;
  render?: { name: string };
}

interface Fiber {
  tag: number;
  flags: number;
  type: ComponentType;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

/**
 * The global `__REACT_DEVTOOLS_GLOBAL_HOOK__`. After each commit, it passes the
 * names of the components that rendered to `onCommit`.
 */
export function createRenderHook(
  onCommit: (componentNames: string[]) => void,
): Stub {
  return {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) =>
      onCommit(listRenderedNames(root.current)),
  };
}

function listRenderedNames(root: Fiber): string[] {
  const fibers = [root];
  for (const fiber of fibers) {
    // A subtree that React skipped keeps the flags of its last render.
    if (fiber.child === fiber.alternate?.child) continue;
    for (let child = fiber.child; child; child = child.sibling)
      fibers.push(child);
  }
  return fibers
    .filter(hasRendered)
    .map(
      ({ type }) =>
        type.displayName || type.name || type.render?.name || "Anonymous",
    );
}

function hasRendered({ tag, flags }: Fiber): boolean {
  // eslint-disable-next-line no-bitwise
  return COMPONENT_TAGS.includes(tag) && (flags & PERFORMED_WORK_FLAG) !== 0;
}
