import { ERROR_STATUSES, type ErrorCode, type ErrorDetails } from '@kerteriz/shared/api';
import type { Entity, Mutation, MutationResult, SyncRequest } from '@kerteriz/shared/sync';
import { AxiosError, type AxiosAdapter } from 'axios';

export interface FakeRequest {
  /** The method and path, such as `GET /me`. */
  route: string;
  body: unknown;
  headers: Record<string, unknown>;
}

type RequestHandler = (request: FakeRequest) => unknown;

/** Thrown by a handler to answer with an API error. */
export class FakeApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

/** An in-memory backend. It serves `POST /sync` and the entities given to `setRecords`; other routes answer 404. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  private readonly handlers = new Map<string, RequestHandler>();
  private readonly collections = new Map<string, { entity: Entity; items: { id: string }[]; serverFields: object }>();

  setHandler(route: string, handler: RequestHandler): void {
    this.handlers.set(route, handler);
  }

  setResponse(route: string, body: unknown): void {
    this.setHandler(route, () => body);
  }

  setError(route: string, code: ErrorCode, details?: ErrorDetails): void {
    this.setHandler(route, () => Promise.reject(new FakeApiError(code, details)));
  }

  /** A record that `POST /sync` creates also gets `serverFields`. */
  setRecords<Item extends { id: string }>(entity: Entity<Item>, items: Item[], serverFields: Partial<Item> = {}): void {
    this.collections.set(entity.name, { entity, items, serverFields });
  }

  getRecords<Item extends { id: string }>(entity: Entity<Item>): Item[] {
    return (this.collections.get(entity.name)?.items ?? []) as Item[];
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  /** Returns the `fields` of each mutation that `POST /sync` has received, in order. */
  getSyncedFields(): Mutation['fields'][] {
    return this.getRequests('POST /sync').flatMap(({ body }) =>
      (body as SyncRequest).mutations.map(({ fields }) => fields),
    );
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route: `${config.method?.toUpperCase()} ${config.url}`, body, headers: config.headers.toJSON() };
    this.requests.push(request);

    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      return { ...response, data: JSON.stringify(await this.handleRequest(request)) };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const data = { error: { code: error.code, message: error.code, ...error.details } };
      throw new AxiosError(error.code, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status: ERROR_STATUSES[error.code],
        data,
      });
    }
  };

  private handleRequest(request: FakeRequest): unknown {
    const handler = this.handlers.get(request.route);
    if (handler) return handler(request);
    if (request.route === 'POST /sync') {
      return { results: (request.body as SyncRequest).mutations.map((mutation) => this.applyMutation(mutation)) };
    }
    for (const { entity, items } of this.collections.values()) {
      if (request.route === `GET ${entity.path}`) return { items };
      const item = items.find(({ id }) => request.route === `GET ${entity.path}/${id}`);
      if (item) return item;
    }
    throw new FakeApiError('not_found');
  }

  private applyMutation({ id, entity, recordId, operation, fields, editedAt }: Mutation): MutationResult {
    const collection = this.collections.get(entity);
    if (!collection) return { id, status: 'applied' };

    const index = collection.items.findIndex((item) => item.id === recordId);
    const record = {
      createdAt: editedAt,
      ...collection.serverFields,
      ...collection.items[index],
      ...fields,
      id: recordId,
      updatedAt: editedAt,
    };
    collection.items = collection.items.filter((item) => item.id !== recordId);
    if (operation === 'upsert') collection.items.splice(Math.max(index, 0), 0, record);
    return { id, status: 'applied' };
  }
}
