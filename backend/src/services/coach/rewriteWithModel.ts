import type { Language } from '@kerteriz/shared/locale';
import { z } from 'zod';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { COACH_VOICE } from '../../prompts/coachVoice.ts';
import type { Prompt } from '../../prompts/prompt.ts';
import type { CompletionRequest, LanguageModel } from '../../providers/languageModel.ts';
import { createPersonalDataMask } from './personalData.ts';
import { listUserNames } from './userNames.ts';

export interface Validation<Result> {
  /** What the user may see: the output without its invented facts and its critiques that have no fix. */
  result: Result;
  /** Requests the answer once more. The second `result` is final. */
  shouldRegenerate?: boolean;
}

interface RewriteOptions<Output, Result> {
  prompt: Prompt<Output>;
  /** The language of the answer; the user's language by default. */
  language?: Language;
  /** The JSON data that the model sees. */
  input: unknown;
  /** The complete result with no model. */
  template: Result;
  validate(output: Output): Validation<Result>;
  /** Throws `coach_unavailable` when the model fails, so that quota is not spent on the template alone. */
  isFallbackDisabled?: boolean;
}

function createRequest(prompt: Prompt<unknown>, language: Language, input: unknown): CompletionRequest {
  // Some servers enforce the schema without showing it to the model, so the message repeats it.
  const schema = JSON.stringify(z.toJSONSchema(prompt.outputSchema, { unrepresentable: 'any' }));
  // With `<` escaped, user text cannot close the data element.
  const data = JSON.stringify(input).replaceAll('<', '\\u003c');
  return {
    systemMessage: [COACH_VOICE[language], prompt.instructions[language], schema].join('\n\n'),
    userMessage: `<data>\n${data}\n</data>`,
    outputName: prompt.name,
    outputSchema: prompt.outputSchema,
  };
}

async function createOutputGenerator<Output>(
  context: UserContext,
  languageModel: LanguageModel,
  { prompt, language = context.user.language, input }: RewriteOptions<Output, unknown>,
): Promise<() => Promise<Output | null>> {
  const mask = createPersonalDataMask(await listUserNames(context));
  const request = createRequest(prompt, language, mask.maskValue(input));
  const signal = context.signal ?? AbortSignal.timeout(context.config.COACH_TIMEOUT_MS);
  return async () => {
    try {
      return prompt.outputSchema.parse(mask.restoreValue(await languageModel.generateJson(request, signal)));
    } catch (error) {
      context.signal?.throwIfAborted();
      context.logger.warn({ error, task: prompt.name }, 'The language model returned no usable answer');
      return null;
    }
  };
}

/** Returns the model's validated wording, or `template` when no model is configured or it gives no usable answer. */
export async function rewriteWithModel<Output, Result>(
  context: UserContext,
  options: RewriteOptions<Output, Result>,
): Promise<Result> {
  if (!context.languageModel) return options.template;

  const generateOutput = await createOutputGenerator(context, context.languageModel, options);
  const output = await generateOutput();
  if (output === null) {
    if (options.isFallbackDisabled) throw new ApiError('coach_unavailable', 'The language model gave no usable answer');
    return options.template;
  }

  const { result, shouldRegenerate } = options.validate(output);
  const regeneratedOutput = shouldRegenerate ? await generateOutput() : null;
  return regeneratedOutput === null ? result : options.validate(regeneratedOutput).result;
}
