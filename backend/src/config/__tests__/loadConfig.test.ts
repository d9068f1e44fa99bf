import { expect, it } from 'vitest';
import { loadConfig } from '../loadConfig.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://kerteriz:secret@localhost/kerteriz',
  PUBLIC_URL: 'https://api.kerteriz.example/',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.kerteriz.example',
  MAIL_FROM: 'Kerteriz <giris@kerteriz.example>',
};

it('needs only the five required variables', () => {
  expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({ PUBLIC_URL: 'https://api.kerteriz.example', PORT: 3000 });
});

it('names every missing variable on one line', () => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, AUTH_SECRET: '', SMTP_URL: undefined })).toThrow(
    'Invalid configuration: AUTH_SECRET is required; SMTP_URL is required',
  );
});

it('refuses plain HTTP on a public host', () => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'http://api.kerteriz.example' })).toThrow(
    /PUBLIC_URL: must use https/,
  );
});

it('refuses LLM_URL without LLM_MODEL', () => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, LLM_URL: 'https://llm.kerteriz.example/v1' })).toThrow(
    'LLM_URL and LLM_MODEL',
  );
});
