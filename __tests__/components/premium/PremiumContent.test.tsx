import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { createFakeServices } from "../../../dev/createFakeServices";
import { AppProviders } from "../../../src/app/AppProviders";
import { PremiumContent } from "../../../src/components/premium/PremiumContent";
import { PaywallScreen } from "../../../src/features/premium/screens/PaywallScreen";
import type { StackParams } from "../../../src/models/routes";
import { createTestDevice } from "../../../test/createTestDevice";
import { flushUpdates, pressTestId } from "../../../test/launchApp";

const Stack = createNativeStackNavigator<StackParams>();

function GatedScreen() {
  return (
    <PremiumContent feature="menuScan">
      <Text>Content</Text>
    </PremiumContent>
  );
}

async function renderGatedScreen(isConfigured: boolean) {
  const services = createFakeServices(await createTestDevice());
  services.vision.state.update({ isConfigured });
  render(
    <AppProviders services={services}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="MenuScan" component={GatedScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await flushUpdates();
}

test("the content is locked until a purchase", async () => {
  await renderGatedScreen(true);
  expect(screen.queryByText("Content")).toBeNull();
  await pressTestId("premium-locked-action");
  await pressTestId("subscribe-button");
  expect(screen.getByText("Content")).toBeOnTheScreen();
});

test("a feature without its endpoint is unavailable, and not offered for sale", async () => {
  await renderGatedScreen(false);
  expect(screen.getByText("Not available yet")).toBeOnTheScreen();
  expect(screen.queryByTestId("premium-locked-action")).toBeNull();
});
