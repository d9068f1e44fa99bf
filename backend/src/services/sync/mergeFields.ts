export interface FieldClock {
  /** Milliseconds since the epoch on the server's clock. */
  editedAt: number;
  deviceId?: string;
}

export type FieldClocks = Record<string, FieldClock>;

/** Converts a device's `editedAt` to the server's clock. The result is never later than `serverNow`. */
export function correctEditTime(editedAt: string, sentAt: string, serverNow: Date): number {
  const editAgeMs = Math.max(0, Date.parse(sentAt) - Date.parse(editedAt));
  return Math.max(0, serverNow.getTime() - editAgeMs);
}

/** A device sends its edits in order, so its later edit wins even when network latency reverses the timestamps. */
function isNewerEdit(clock: FieldClock, storedClock: FieldClock): boolean {
  const isSameDevice = clock.deviceId !== undefined && clock.deviceId === storedClock.deviceId;
  return isSameDevice || clock.editedAt >= storedClock.editedAt;
}

/** Returns the `fields` for which `clock` is newer than the stored clock, and the clocks after the merge. */
export function mergeFields<Fields extends object>(
  storedClocks: FieldClocks,
  fields: Fields,
  clock: FieldClock,
): { newerFields: Partial<Fields>; clocks: FieldClocks } {
  const newerFields: Record<string, unknown> = {};
  const clocks = { ...storedClocks };
  for (const [name, value] of Object.entries(fields)) {
    const storedClock = storedClocks[name];
    if (storedClock && !isNewerEdit(clock, storedClock)) continue;
    newerFields[name] = value;
    clocks[name] = { ...clock, editedAt: Math.max(clock.editedAt, storedClock?.editedAt ?? 0) };
  }
  return { newerFields: newerFields as Partial<Fields>, clocks };
}
