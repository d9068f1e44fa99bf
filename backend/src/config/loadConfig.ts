import { z } from 'zod';
import { OperatorError } from '../errors.ts';
import { accountVariables, findAccountConfigErrors } from './account.ts';
import { findLanguageModelConfigErrors, languageModelVariables } from './languageModel.ts';
import { signalVariables } from './signals.ts';
import { findSpeechConfigErrors, speechVariables } from './speech.ts';
import { coreVariables } from './variables.ts';

const configSchema = z.object({
  ...coreVariables,
  ...accountVariables,
  ...languageModelVariables,
  ...signalVariables,
  ...speechVariables,
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

function createConfigError(messages: string[]): OperatorError {
  return new OperatorError(`Invalid configuration: ${messages.join('; ')}`);
}

/** Validates the environment. A variable with an empty value counts as unset. */
export function loadConfig(environment: Environment = process.env): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = configSchema.safeParse(variables);
  if (!result.success) {
    throw createConfigError(
      result.error.issues.map(({ path: [name], message }) =>
        String(name) in variables ? `${String(name)}: ${message}` : `${String(name)} is required`,
      ),
    );
  }

  const checks = [findAccountConfigErrors, findLanguageModelConfigErrors, findSpeechConfigErrors];
  const messages = checks.flatMap((findErrors) => findErrors(result.data));
  if (messages.length > 0) throw createConfigError(messages);
  return result.data;
}
