import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import { ApiError, parseInput } from '../errors.ts';
import type { Route, RouteInput } from '../routes/defineRoute.ts';
import { findJsonDefect, MAX_JSON_BYTES } from './jsonLimits.ts';

const MAX_MULTIPART_FIELD_COUNT = 10;

function createBodyParsers(route: Route): RequestHandler[] {
  const parsers: RequestHandler[] = route.body ? [express.json({ limit: MAX_JSON_BYTES })] : [];
  if (route.acceptsFormBody) parsers.push(express.urlencoded());
  if (route.maxUploadBytes) {
    const limits = { fileSize: route.maxUploadBytes, files: 1, fields: MAX_MULTIPART_FIELD_COUNT };
    parsers.push(multer({ limits, defParamCharset: 'utf8' }).single('file'));
  }
  return parsers;
}

function convertParserError(error: Error & { status?: number }, route: Route): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `file exceeds ${route.maxUploadBytes} bytes`, { field: 'file' });
  }
  if (error.status === 413)
    return new ApiError('payload_too_large', `The request body exceeds ${MAX_JSON_BYTES} bytes`);
  return new ApiError('validation_failed', `The request body is malformed: ${error.message}`);
}

function hasUnparsedBody({ body, headers }: Request): boolean {
  return body === undefined && (Number(headers['content-length']) > 0 || headers['transfer-encoding'] !== undefined);
}

/** Returns a function that reads and validates a request for `route`. */
export function createInputReader(route: Route): (request: Request, response: Response) => Promise<RouteInput> {
  const bodyParsers = createBodyParsers(route).map((parser) => promisify<Request, Response>(parser));
  return async (request, response) => {
    for (const parseBody of bodyParsers) {
      await parseBody(request, response).catch((error: Error) => {
        throw convertParserError(error, route);
      });
    }
    if (route.body && hasUnparsedBody(request)) {
      throw new ApiError('validation_failed', 'The request body needs the header Content-Type: application/json');
    }

    const query = route.query && request.query;
    const defect = findJsonDefect([request.params, query, route.checksBodyDefects ? null : request.body]);
    if (defect) throw new ApiError('validation_failed', `The request ${defect}`);

    return {
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      file: request.file,
      request,
      response,
    };
  };
}
