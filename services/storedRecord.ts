import { z } from 'zod';

/** Raising this needs a migration from every earlier version, and a test that opens a record of each. */
const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), value: z.unknown() });

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

/** Returns null for a missing or unreadable record. */
export function decodeRecord<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return null;
  }
}
