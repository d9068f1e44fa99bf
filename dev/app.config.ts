import type { ExpoConfig } from 'expo/config';
import mobileAppJson from '../mobile/app.json';

/** The production config, with its relative paths pointing into mobile/. */
const mobileConfig = JSON.parse(JSON.stringify(mobileAppJson.expo).replaceAll('"./', '"../mobile/')) as ExpoConfig;

const config: ExpoConfig = {
  ...mobileConfig,
  name: 'Kerteriz Dev',
  scheme: 'kerteriz-dev',
  platforms: ['ios', 'android', 'web'],
  plugins: mobileConfig.plugins?.filter((plugin) => plugin !== '../mobile/plugins/withoutDevClient.js'),
  ios: { ...mobileConfig.ios, bundleIdentifier: 'app.kerteriz.dev' },
  android: { ...mobileConfig.android, package: 'app.kerteriz.dev' },
  web: { bundler: 'metro', output: 'single', lang: 'tr', favicon: '../mobile/assets/splash.png' },
};

export default config;
