import { LIMITS, type RouteDefinition } from '@hiredeck/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Upload } from '../module';
import { invalid, tooLarge } from '../refusal';

type UploadRule = NonNullable<RouteDefinition['upload']>;

export function fileTooLarge(maxBytes: number): Error {
  return tooLarge(`That file is too large. The limit is ${Math.round(maxBytes / 2 ** 20)} MB.`);
}

/** The JSON type of each field of a route's body. */
export function fieldTypesOf(body: z.ZodType | undefined): Map<string, unknown> {
  const fields = (body && z.toJSONSchema(body, { io: 'input', unrepresentable: 'any' }).properties) ?? {};
  return new Map(
    Object.entries(fields).map(([name, field]) => [name, typeof field === 'object' && field.type]),
  );
}

/** Form fields are text: anything else comes as JSON, and a list may also be one field repeated. */
function fieldValue(name: string, values: string[], type: unknown): unknown {
  const [first = ''] = values;
  if (type === 'array' && !first.startsWith('[')) return values.filter(Boolean);
  if (!type || type === 'string' || Array.isArray(type)) return first;
  try {
    return JSON.parse(first);
  } catch {
    throw invalid(name, `Send ${name} as JSON.`);
  }
}

export async function readMultipart(
  request: FastifyRequest,
  { field, maxBytes }: UploadRule,
  fieldTypes: Map<string, unknown>,
): Promise<{ body: object; file?: Upload }> {
  if (Number(request.headers['content-length']) > maxBytes + LIMITS.jsonBodyBytes)
    throw fileTooLarge(maxBytes);
  const limits = { fileSize: maxBytes, files: 1, fields: 100, fieldSize: LIMITS.jsonBodyBytes };
  const fields = new Map<string, string[]>();
  let file: Upload | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        const value = typeof part.value === 'string' ? part.value : JSON.stringify(part.value);
        fields.set(part.fieldname, [...(fields.get(part.fieldname) ?? []), value]);
        continue;
      }
      const bytes = await part.toBuffer();
      if (part.fieldname !== field) throw invalid(part.fieldname, `Send the file in the field "${field}".`);
      if (part.filename || bytes.length > 0) file = { name: part.filename || field, bytes };
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw fileTooLarge(maxBytes);
    throw error instanceof Error && error.name !== 'Error'
      ? error
      : invalid(field, 'The upload arrived incomplete. Send it again.');
  }
  const entries = [...fields].map(([name, values]) => [name, fieldValue(name, values, fieldTypes.get(name))]);
  return { body: Object.fromEntries(entries) as object, file };
}
