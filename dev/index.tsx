import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { installBrowserPolyfills } from './client/browser/polyfills';

// Skia reads globalThis.CanvasKit when its module is evaluated, so the app is imported after the polyfills.
const DevRoot = lazy(async () => {
  if (Platform.OS === 'web') await installBrowserPolyfills();
  return { default: (await import('./client/DevRoot')).DevRoot };
});

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
