const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ReactNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

let canvasKit;

/** Adds the CanvasKit global that Skia's Jest mock reads. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= await initCanvasKit({});
    this.global.CanvasKit = canvasKit;
  }
};
