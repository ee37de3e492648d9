import { Emitter } from "../../../src/core/Emitter";
import { createStubObject } from "./stub";

interface Props {
  testID?: string | null;
}

interface ShadowNode {
  tag: number;
  /** React's fiber, to which events are dispatched. */
  instanceHandle: unknown;
  props: Props;
  children: ShadowNode[];
}

type EventHandler = (
  instanceHandle: unknown,
  type: string,
  event: object,
) => void;

/** A renderer that keeps only the tree. It computes no layout. */
export class FabricStub {
  private readonly commits = new Emitter();
  private roots: ShadowNode[] = [];
  private dispatchEvent?: EventHandler;

  readonly onCommit = this.commits.subscribe;

  /** The global `nativeFabricUIManager`. */
  readonly uiManager = createStubObject(
    {
      createNode: (
        tag: number,
        _name: string,
        _rootTag: number,
        props: Props,
        instanceHandle: unknown,
      ) => ({ tag, instanceHandle, props: { ...props }, children: [] }),
      cloneNodeWithNewChildren: (node: ShadowNode) => cloneNode(node, {}, []),
      cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) =>
        cloneNode(node, props, []),
      cloneNodeWithNewProps: (node: ShadowNode, props: Props) =>
        cloneNode(node, props, node.children),
      appendChild: (parent: ShadowNode, child: ShadowNode) =>
        parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (roots: ShadowNode[], child: ShadowNode) =>
        roots.push(child),
      completeRoot: (_rootTag: number, roots: ShadowNode[]) => {
        this.roots = roots;
        this.commits.emit();
      },
      registerEventHandler: (handler: EventHandler) => {
        this.dispatchEvent = handler;
      },
    },
    () => undefined,
  );

  listTestIds(): string[] {
    return listNodes(this.roots).flatMap(({ props }) => props.testID ?? []);
  }

  dispatchTouch(testId: string, type: "topTouchStart" | "topTouchEnd"): void {
    const node = listNodes(this.roots).find(
      ({ props }) => props.testID === testId,
    );
    if (!node)
      throw new Error(`testID ${testId} is not in [${this.listTestIds()}]`);
    const touch = { identifier: 0, target: node.tag, pageX: 0, pageY: 0 };
    this.dispatchEvent?.(node.instanceHandle, type, {
      ...touch,
      changedTouches: [touch],
      touches: type === "topTouchStart" ? [touch] : [],
    });
  }
}

function cloneNode(
  node: ShadowNode,
  changedProps: Props,
  children: ShadowNode[],
): ShadowNode {
  return { ...node, props: { ...node.props, ...changedProps }, children };
}

function listNodes(roots: ShadowNode[]): ShadowNode[] {
  const nodes = [...roots];
  for (const node of nodes) nodes.push(...node.children);
  return nodes;
}
