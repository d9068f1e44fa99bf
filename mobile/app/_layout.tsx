export { RootLayout as default } from '../src/features/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '../src/features/navigation/CrashScreen';
