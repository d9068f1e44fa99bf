import type { z } from 'zod';
import { userSchema } from '../auth/index.ts';
import type { Entity } from '../sync/index.ts';
import { optionalPhoneNumberSchema } from './phoneNumber.ts';

/** The fields of a user that the user may edit. Its `id` is the user's. */
export const settingsSchema = userSchema.pick({ id: true, phone: true, language: true, isCrashReportingEnabled: true });
export type Settings = z.infer<typeof settingsSchema>;

export const settingsFieldsSchema = settingsSchema.omit({ id: true }).extend({ phone: optionalPhoneNumberSchema });
export type SettingsFields = z.infer<typeof settingsFieldsSchema>;

export const settingsEntity: Entity<Settings, SettingsFields> = {
  name: 'settings',
  path: '/settings',
  itemSchema: settingsSchema,
  fieldsSchema: settingsFieldsSchema,
};
