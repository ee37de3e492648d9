import { registerApp } from "./src/app/registerApp";
import { registerWidget } from "./src/app/registerWidget";
import { createDeviceServices } from "./src/core/platform/device/createDeviceServices";

const services = createDeviceServices();
registerApp(services);
registerWidget(services);
