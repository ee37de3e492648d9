import { useNavigation } from "@react-navigation/native";

import { getWeekday, toLocalDate } from "../../../domain/time/localDate";
import type { PlanItem } from "../../../models/plan";
import type { LocalDate } from "../../../models/time";

/** Returns a function that opens the feature that `item` belongs to. */
export function useOpenItem(item: PlanItem, date: LocalDate): () => void {
  const navigation = useNavigation();
  return () => {
    switch (item.type) {
      case "wake":
        return navigation.navigate("UpcomingDays");
      case "work":
      case "rest":
        return navigation.navigate("Schedule");
      case "nap":
      case "bed":
        return navigation.navigate("Tabs", { screen: "Sleep" });
      case "gym":
        return navigation.navigate("Gym", {
          weekday: getWeekday(toLocalDate(item.plannedAt)),
        });
      case "prayer":
        return navigation.navigate("Prayer");
      case "water":
        return navigation.navigate("Tabs", {
          screen: "Meals",
          params: { section: "today" },
        });
      case "weighIn":
        return navigation.navigate("Tabs", {
          screen: "Meals",
          params: { section: "weight" },
        });
      default:
        return navigation.navigate("MealDetail", { date, itemId: item.id });
    }
  };
}
