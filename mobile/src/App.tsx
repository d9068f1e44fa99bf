import '../global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext, type Services } from './services/services';

const routeContext = require.context('../app', true, /\.tsx?$/);

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
