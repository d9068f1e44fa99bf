import { Dimensions, TextInput } from 'react-native';

declare const CanvasKitInit: () => Promise<unknown>;

export async function installBrowserPolyfills(): Promise<void> {
  // BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web only has currentlyFocusedField.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // In Chromium NetInfo listens only to navigator.connection, which does not report every online and offline event.
  const { connection } = navigator as { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }

  // react-native-web always reports a fontScale of 1. Screenshots define this global to draw large text.
  Dimensions.addEventListener('change', ({ window: metrics }: { window: object }) => {
    Object.assign(metrics, { fontScale: (globalThis as { testFontScale?: number }).testFontScale ?? 1 });
  });

  // React Native has idle callbacks, and Safari does not.
  if (!('requestIdleCallback' in globalThis)) {
    Object.assign(globalThis, { requestIdleCallback: setTimeout, cancelIdleCallback: clearTimeout });
  }

  // A script element keeps canvaskit-wasm, which requires "fs", out of the iOS and Android module graphs.
  await new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src: '/canvaskit.js', onload, onerror }));
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
