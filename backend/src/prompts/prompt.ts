import type { Localized } from '@kerteriz/shared/locale';
import type { z } from 'zod';

/** One language model task. The pipeline adds the coach's voice, the data rules and the output schema. */
export interface Prompt<Output> {
  /** In snake_case; the server receives it as the name of the JSON schema. */
  name: string;
  instructions: Localized;
  outputSchema: z.ZodType<Output>;
}
