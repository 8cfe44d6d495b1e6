import { z } from 'zod/v3';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

export type DecodeResult<Value> =
  { status: 'valid'; value: Value } | { status: 'invalid' } | { status: 'newerVersion' };

export function encodeVersionedJson(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decodeVersionedJson<Value>(
  text: string,
  schema: z.ZodType<Value>,
): DecodeResult<Value> {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { status: 'invalid' };
  if (envelope.data.version > FORMAT_VERSION) return { status: 'newerVersion' };

  const result = schema.safeParse(envelope.data.data);
  return result.success ? { status: 'valid', value: result.data } : { status: 'invalid' };
}
