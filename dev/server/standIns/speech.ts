import type { Environment } from '@kerteriz/backend/src/config/loadConfig.ts';
import type { StandIn } from './standIn.ts';

export async function startSpeechStandIn(_environment: Environment): Promise<StandIn> {
  return {};
}
