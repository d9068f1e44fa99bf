import { createPrivateKey, X509Certificate } from 'node:crypto';
import { emailSchema } from '@kerteriz/shared/api';
import { SOCIAL_REDIRECT_PATH } from '@kerteriz/shared/social-sign-in';
import { z } from 'zod';
import type { Config } from './loadConfig.ts';
import { valueListSchema } from './variables.ts';

/** PEM text. Its line breaks may be written as `\n`, as they are in a service account file. */
function createPemSchema<Value>(parsePem: (pem: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return parsePem(text.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('must be in PEM format');
      return z.NEVER;
    }
  });
}

const optionalTextSchema = z.string().trim().optional();
const optionalPrivateKeySchema = createPemSchema(createPrivateKey).optional();

export const accountVariables = {
  OPERATOR_NAME: optionalTextSchema,
  OPERATOR_ADDRESS: optionalTextSchema,
  /** Such as the MERSİS number and KEP address. */
  OPERATOR_REGISTRATION: optionalTextSchema,
  /** Receives privacy and expert session requests. Defaults to the address in MAIL_FROM. */
  OPERATOR_EMAIL: emailSchema.optional(),

  /** The only URIs that receive an authorization code. */
  APP_REDIRECT_URIS: valueListSchema.pipe(z.array(z.url())).default([`kerteriz://${SOCIAL_REDIRECT_PATH}`]),
  GOOGLE_CLIENT_ID: optionalTextSchema,
  GOOGLE_CLIENT_SECRET: optionalTextSchema,
  APPLE_CLIENT_ID: optionalTextSchema,
  APPLE_TEAM_ID: optionalTextSchema,
  APPLE_KEY_ID: optionalTextSchema,
  APPLE_PRIVATE_KEY: optionalPrivateKeySchema,

  /** The iOS bundle identifier and Android package name. */
  APP_ID: z.string().trim().default('app.kerteriz'),
  ACCEPT_SANDBOX_PURCHASES: z.stringbool().default(false),
  APP_STORE_APP_ID: z.coerce.number().int().optional(),
  APP_STORE_ISSUER_ID: optionalTextSchema,
  APP_STORE_KEY_ID: optionalTextSchema,
  APP_STORE_PRIVATE_KEY: optionalPrivateKeySchema,
  APP_STORE_ROOT_CERTIFICATE: createPemSchema((pem) => new X509Certificate(pem)).optional(),
  PLAY_CLIENT_EMAIL: optionalTextSchema,
  PLAY_PRIVATE_KEY: optionalPrivateKeySchema,
};

/** The variables of a provider are set together or not at all. */
const CREDENTIAL_VARIABLES = {
  googleSignIn: ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  appleSignIn: ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  appStore: [
    'APP_STORE_APP_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_PRIVATE_KEY',
    'APP_STORE_ROOT_CERTIFICATE',
  ],
  playStore: ['PLAY_CLIENT_EMAIL', 'PLAY_PRIVATE_KEY'],
} as const;

/** Pro includes voice mocks, and the terms must name the seller. */
const SALE_PREREQUISITES = ['TRANSCRIPTION_URL', 'OPERATOR_NAME', 'OPERATOR_ADDRESS'] as const;

type CredentialName = keyof typeof CREDENTIAL_VARIABLES;
export type Credentials<Name extends CredentialName> = Required<
  Pick<Config, (typeof CREDENTIAL_VARIABLES)[Name][number]>
>;
export type ConfigWith<Name extends CredentialName> = Config & Credentials<Name>;

export function hasCredentials<Name extends CredentialName>(config: Config, name: Name): config is ConfigWith<Name> {
  return CREDENTIAL_VARIABLES[name].every((variable) => config[variable] !== undefined);
}

export function findAccountConfigErrors(config: Config): string[] {
  function findMissingVariables(variables: readonly (keyof Config)[], requiredVariables = variables): string[] {
    const setVariable = variables.find((variable) => config[variable] !== undefined);
    const missingVariables = requiredVariables.filter((variable) => config[variable] === undefined);
    return setVariable && missingVariables.length > 0 ? [`${setVariable} requires ${missingVariables.join(', ')}`] : [];
  }
  const { appStore, playStore } = CREDENTIAL_VARIABLES;
  return [
    ...Object.values(CREDENTIAL_VARIABLES).flatMap((variables) => findMissingVariables(variables)),
    ...findMissingVariables([...appStore, ...playStore], SALE_PREREQUISITES),
  ];
}
