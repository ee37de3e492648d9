import { silenceWarnings } from "../../../../test/silenceConsole";

/** Runs react-native-sound's real JavaScript over a stubbed native module. */
function loadAdapter(platform: string) {
  jest.resetModules();
  const { NativeModules, Platform } = require("react-native");
  Platform.OS = platform;
  const methods = [
    "addListener",
    "removeListeners",
    "setCategory",
    "prepare",
    "setVolume",
    "setLooping",
    "setNumberOfLoops",
    "play",
    "release",
  ];
  const native = {
    ...Object.fromEntries(methods.map((name) => [name, jest.fn()])),
    getDirectories: () => ({ MainBundlePath: "/bundle" }),
  };
  NativeModules.RNSound = native;
  const {
    deviceSound,
  } = require("../../../../src/core/platform/device/deviceSound");
  const finishLoading = (error = null) =>
    native.prepare.mock.lastCall[3](error, {});
  return { deviceSound, native, finishLoading };
}

test("Android loops a raw resource on the alarm stream", () => {
  const { deviceSound, native, finishLoading } = loadAdapter("android");

  deviceSound.loopSound("siren", 50);
  finishLoading();

  expect(native.setCategory).toHaveBeenCalledWith("Alarm", true);
  expect(native.prepare.mock.lastCall[0]).toBe("siren");
  expect(native.setVolume).toHaveBeenCalledWith(0, 0.5, 0.5);
  expect(native.setLooping).toHaveBeenCalledWith(0, true);
  expect(native.play).toHaveBeenCalled();
});

test("iOS loops a bundled file despite the silent switch, until stopped", () => {
  const { deviceSound, native, finishLoading } = loadAdapter("ios");
  const stopSound = deviceSound.loopSound("beep", 100);
  finishLoading();

  stopSound();

  expect(native.setCategory).toHaveBeenCalledWith("Playback", false);
  expect(native.prepare.mock.lastCall[0]).toBe("/bundle/beep.wav");
  expect(native.setNumberOfLoops).toHaveBeenCalledWith(0, -1);
  expect(native.release).toHaveBeenCalledTimes(1);
});

test("a sound that is stopped while it loads never plays", () => {
  const { deviceSound, native, finishLoading } = loadAdapter("ios");

  deviceSound.loopSound("beep", 100)();
  finishLoading();

  expect(native.play).not.toHaveBeenCalled();
  expect(native.release).toHaveBeenCalledTimes(1);
});

test("an unreadable sound falls back to the beep, which the same function stops", () => {
  silenceWarnings();
  const { deviceSound, native, finishLoading } = loadAdapter("ios");
  const stopSound = deviceSound.loopSound("bells", 100);

  finishLoading({ message: "resource not found" });
  finishLoading();
  stopSound();

  expect(native.prepare.mock.lastCall[0]).toBe("/bundle/beep.wav");
  expect(native.play).toHaveBeenCalledTimes(1);
  expect(native.release).toHaveBeenCalledTimes(1);
});
