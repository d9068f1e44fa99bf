import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { startLoopbackServer } from './loopbackServer.ts';

type ModelReply =
  { json: unknown } | { content: string; finishReason?: string } | { status: number } | { isHanging: true };

export interface LanguageModelServer {
  /** The variables that point a backend at this server. */
  environment: { LLM_URL: string; LLM_MODEL: string };
  /** The request bodies since the last `setReplies`, oldest first. */
  requestBodies: string[];
  /** Answers the next requests with `replies` in order, and repeats the last one. */
  setReplies(...replies: ModelReply[]): void;
  close(): Promise<void>;
}

function sendReply(response: ServerResponse, reply: ModelReply): void {
  if ('isHanging' in reply) return;
  response.setHeader('Content-Type', 'application/json');
  if ('status' in reply) {
    response
      .writeHead(reply.status)
      .end(JSON.stringify({ error: { message: 'Stand-in failure', code: reply.status } }));
    return;
  }
  const { content, finishReason = 'stop' } = 'json' in reply ? { content: JSON.stringify(reply.json) } : reply;
  response.end(JSON.stringify({ choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] }));
}

/** Starts an OpenAI-compatible chat completion server on loopback that returns canned replies. */
export async function startLanguageModelServer(): Promise<LanguageModelServer> {
  const requestBodies: string[] = [];
  let replies: ModelReply[] = [];
  const { url, close } = await startLoopbackServer(async (request, response) => {
    if (request.url !== '/v1/chat/completions') return sendReply(response, { status: 404 });
    const requestCount = requestBodies.push(await text(request));
    sendReply(response, replies[requestCount - 1] ?? replies.at(-1) ?? { status: 503 });
  });

  return {
    environment: { LLM_URL: `${url}/v1`, LLM_MODEL: 'stand-in' },
    requestBodies,
    setReplies(...nextReplies) {
      replies = nextReplies;
      requestBodies.length = 0;
    },
    close,
  };
}
