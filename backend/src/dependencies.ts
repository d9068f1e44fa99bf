import type { User } from '@kerteriz/shared/auth';
import type { Logger } from 'pino';
import type { Config } from './config/loadConfig.ts';
import { createDatabase, type Database, type PooledDatabase } from './db/connection.ts';
import { createLogger } from './logger.ts';
import { createIdentityProviders, type IdentityProviders } from './providers/identityProviders.ts';
import { createLanguageModel, type LanguageModel } from './providers/languageModel.ts';
import { createMailer, type Mailer } from './providers/mailer.ts';
import { createSpeechSynthesizer, type SpeechSynthesizer } from './providers/speechSynthesizer.ts';
import { createStores, type Stores } from './providers/stores.ts';
import { createTranscriber, type Transcriber } from './providers/transcriber.ts';

/** Everything that the backend reaches outside its own code. A provider that is not configured is null or empty. */
export interface Dependencies {
  config: Config;
  db: Database;
  logger: Logger;
  getNow: () => Date;
  mailer: Mailer;
  languageModel: LanguageModel | null;
  transcriber: Transcriber | null;
  speechSynthesizer: SpeechSynthesizer | null;
  identityProviders: IdentityProviders;
  stores: Stores;
}

/** The first parameter of a service that acts for one user. */
export interface UserContext extends Dependencies {
  user: User;
  /** On coach routes, aborts at the coach deadline or when the client disconnects. */
  signal?: AbortSignal;
  /** A hash of the request's path, body and `Idempotency-Key` header. */
  idempotencyKey?: string;
}

/** The dependencies of a process, which also owns the connection pool. */
type ProcessDependencies = Omit<Dependencies, 'db'> & { db: PooledDatabase };

export function createDependencies(config: Config): ProcessDependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    db: createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
    logger,
    getNow: () => new Date(),
    mailer: createMailer(config),
    languageModel: createLanguageModel(config),
    transcriber: createTranscriber(config),
    speechSynthesizer: createSpeechSynthesizer(config),
    identityProviders: createIdentityProviders(config),
    stores: createStores(config),
  };
}
