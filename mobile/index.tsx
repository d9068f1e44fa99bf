import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
const services = createDeviceServices({ apiUrl });

registerRootComponent(() => <App services={services} />);
