import type { Schema } from 'joi';
import * as shapes from './shapes';

export interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  [keyword: string]: unknown;
}

function inlined(schema: Schema): JsonSchema {
  return schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

const shapeNames = new Map(
  Object.entries(shapes).map(([name, shape]) => [JSON.stringify(inlined(shape)), name]),
);

/** joi writes a shape out wherever it is used; this puts a reference to its name there. */
function withReferences(root: JsonSchema, definedName?: string): JsonSchema {
  const json = JSON.stringify(root, (_key, value: unknown) => {
    const name = shapeNames.get(JSON.stringify(value));
    return name && name !== definedName ? { $ref: `#/components/schemas/${name}` } : value;
  });
  return JSON.parse(json) as JsonSchema;
}

export function jsonSchemaOf(schema: Schema): JsonSchema {
  return withReferences(inlined(schema));
}

export function namedSchemas(): Record<string, JsonSchema> {
  return Object.fromEntries(
    Object.entries(shapes).map(([name, shape]) => [name, withReferences(inlined(shape), name)]),
  );
}
