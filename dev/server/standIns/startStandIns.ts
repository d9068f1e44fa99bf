import type { Environment } from '@kerteriz/backend/src/config/loadConfig.ts';
import { createStoreStandIn } from './devStore.ts';
import { startSocialSignInStandIn } from './socialSignIn.ts';
import { startSpeechStandIn } from './speech.ts';
import type { StandIn } from './standIn.ts';

/** Starts a stand-in for each provider that `environment` does not configure, and returns them combined. */
export async function startStandIns(environment: Environment): Promise<Required<StandIn>> {
  const standIns = [
    createStoreStandIn(),
    await startSocialSignInStandIn(environment),
    await startSpeechStandIn(environment),
  ];
  return {
    environment: Object.assign({}, ...standIns.map((standIn) => standIn.environment), environment),
    overrides: Object.assign({}, ...standIns.map((standIn) => standIn.overrides)),
    routes: standIns.flatMap((standIn) => standIn.routes ?? []),
    async close() {
      await Promise.all(standIns.map((standIn) => standIn.close?.()));
    },
  };
}
