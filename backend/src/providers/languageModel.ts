import { z } from 'zod';
import type { Config } from '../config/loadConfig.ts';
import { HttpStatusError } from '../errors.ts';
import { findJsonDefect } from '../middleware/jsonLimits.ts';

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

/** A class of its own, because the logger records error types and omits messages. */
class IncompleteAnswerError extends Error {}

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
        throw new HttpStatusError(response.status);
      }
      const [choice] = completionSchema.parse(await response.json()).choices;
      if ((choice.finish_reason ?? 'stop') !== 'stop') {
        throw new IncompleteAnswerError(`finish_reason is ${choice.finish_reason}`);
      }
      const answer: unknown = JSON.parse(choice.message.content);
      const defect = findJsonDefect(answer);
      if (defect) throw new SyntaxError(`The answer ${defect}`);
      return answer;
    },
  };
}
