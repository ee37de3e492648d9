import { registerApp } from "./src/app/registerApp";
import { createDeviceServices } from "./src/core/platform/device/createDeviceServices";

registerApp(createDeviceServices());
