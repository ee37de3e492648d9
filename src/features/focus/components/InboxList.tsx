import { type ReactNode, useCallback } from "react";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";

import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { Card } from "../../../components/Card";
import type { FocusTask } from "../../../models/focus";
import { moveTask } from "../taskCommands";
import { InboxRow } from "./InboxRow";

interface InboxListProps {
  tasks: FocusTask[];
  /** Scrolled when a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onEdit: (taskId: number) => void;
}

export function InboxList({
  tasks,
  scrollRef,
  onEdit,
}: InboxListProps): ReactNode {
  const writeDatabase = useWriteDatabase();
  const renderRow = useCallback<SortableGridRenderItem<FocusTask>>(
    ({ item, index }) => (
      <InboxRow
        task={item}
        index={index}
        taskCount={tasks.length}
        onEdit={() => onEdit(item.id)}
      />
    ),
    [tasks, onEdit],
  );

  return (
    <Card isList>
      <Sortable.Grid
        data={tasks}
        renderItem={renderRow}
        onDragEnd={({ data, toIndex }) =>
          writeDatabase((database) =>
            moveTask(database, data[toIndex].id, toIndex),
          )
        }
        scrollableRef={scrollRef}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
      />
    </Card>
  );
}
