// Entry point of debug builds: real alarms; stand-ins for billing, push and vision.
import { registerApp } from "../src/app/registerApp";
import { registerWidget } from "../src/app/registerWidget";
import { createDeviceServices } from "../src/core/platform/device/createDeviceServices";
import { FakeVision } from "../test/FakeVision";
import { FakeBilling } from "./FakeBilling";
import { FakePush } from "./FakePush";
import { FakeStorage } from "./FakeStorage";

const services = createDeviceServices();
const environment = { ...services, storage: new FakeStorage() };

const debugServices = {
  ...services,
  billing: new FakeBilling(environment),
  // With PUSH_ENDPOINT_URL set, two phones can pair through `npm run push-endpoint`.
  push: services.push.isConfigured()
    ? services.push
    : new FakePush(environment),
  vision: new FakeVision(environment),
};
registerApp(debugServices);
registerWidget(debugServices);
