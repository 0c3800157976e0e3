import { z } from 'zod';

const FORMAT_VERSION = 1;

export interface RecordCodec<T> {
  serialize(data: T): string;
  /** Returns null for a missing, malformed or invalid record, and for an unknown format version. */
  parse(text: string | null | undefined): T | null;
}

/** A record is stored as the JSON text `{ "version": 1, "data": ... }`. */
export function createRecordCodec<T>(schema: z.ZodType<T>): RecordCodec<T> {
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: schema });
  return {
    serialize: (data) => JSON.stringify({ version: FORMAT_VERSION, data: schema.encode(data) }),
    parse(text) {
      if (!text) return null;
      try {
        return envelopeSchema.parse(JSON.parse(text)).data;
      } catch {
        return null;
      }
    },
  };
}
