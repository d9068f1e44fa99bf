import type { Environment } from '@kerteriz/backend/src/config/loadConfig.ts';
import type { Dependencies } from '@kerteriz/backend/src/dependencies.ts';
import type { Route } from '@kerteriz/backend/src/routes/defineRoute.ts';

/** What one stand-in adds to the backend in development and in end-to-end tests. */
export interface StandIn {
  environment?: Environment;
  overrides?: Partial<Omit<Dependencies, 'db'>>;
  /** Extra routes, with paths under `/dev/`. */
  routes?: Route[];
  close?(): Promise<void>;
}
