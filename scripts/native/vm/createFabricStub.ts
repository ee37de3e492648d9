import { createStubObject, type Stub } from "./stub";

interface Props {
  testID?: string | null;
}

interface ShadowNode {
  props: Props;
  children: ShadowNode[];
}

/** A `nativeFabricUIManager` that keeps only the tree, and reports each commit's testIDs. */
export function createFabricStub(onCommit: (testIds: string[]) => void): Stub {
  return createStubObject(
    {
      createNode: (
        _tag: number,
        _name: string,
        _rootTag: number,
        props: Props,
      ) => ({ props: { ...props }, children: [] }),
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
      completeRoot: (_rootTag: number, roots: ShadowNode[]) =>
        onCommit(roots.flatMap(listTestIds)),
    },
    () => undefined,
  );
}

function cloneNode(
  node: ShadowNode,
  changedProps: Props,
  children: ShadowNode[],
): ShadowNode {
  return { props: { ...node.props, ...changedProps }, children };
}

function listTestIds({ props, children }: ShadowNode): string[] {
  const descendantIds = children.flatMap(listTestIds);
  return props.testID ? [props.testID, ...descendantIds] : descendantIds;
}
