import { z } from 'zod';
import type { Config } from '../config/loadConfig.ts';

export interface CompletionRequest {
  systemMessage: string;
  userMessage: string;
  outputName: string;
  outputSchema: z.ZodType;
}

export interface LanguageModel {
  /** Resolves to the parsed JSON answer, which is not validated. Rejects on an error status or an incomplete answer. */
  generateJson(request: CompletionRequest, signal: AbortSignal): Promise<unknown>;
}

const MAX_OUTPUT_TOKEN_COUNT = 2048;
const TEMPERATURE = 0.3;

const choiceSchema = z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Carries its cause in `code`, because the logger omits error messages. */
class CompletionError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`The chat completion failed: ${code}`);
    this.code = code;
  }
}

function createRequestBody(model: string, request: CompletionRequest): string {
  const schema = z.toJSONSchema(request.outputSchema, { unrepresentable: 'any' });
  return JSON.stringify({
    model,
    messages: [
      { role: 'system', content: request.systemMessage },
      { role: 'user', content: request.userMessage },
    ],
    temperature: TEMPERATURE,
    max_tokens: MAX_OUTPUT_TOKEN_COUNT,
    response_format: { type: 'json_schema', json_schema: { name: request.outputName, schema, strict: true } },
  });
}

/** Returns the adapter for the OpenAI-compatible server at `LLM_URL`, or null when none is configured. */
export function createLanguageModel({ LLM_URL, LLM_MODEL, LLM_API_KEY }: Config): LanguageModel | null {
  if (!LLM_URL || !LLM_MODEL) return null;
  const headers = {
    'Content-Type': 'application/json',
    ...(LLM_API_KEY && { Authorization: `Bearer ${LLM_API_KEY}` }),
  };
  return {
    async generateJson(request, signal) {
      const body = createRequestBody(LLM_MODEL, request);
      const options = { method: 'POST', headers, body, signal, redirect: 'error' } as const;
      const response = await fetch(`${LLM_URL}/chat/completions`, options);
      if (!response.ok) {
        await response.body?.cancel();
        throw new CompletionError(`status_${response.status}`);
      }
      const [choice] = completionSchema.parse(await response.json()).choices;
      if ((choice.finish_reason ?? 'stop') !== 'stop') throw new CompletionError('incomplete_answer');
      return JSON.parse(choice.message.content);
    },
  };
}
