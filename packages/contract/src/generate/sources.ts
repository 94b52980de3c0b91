import { compile, type JSONSchema } from 'json-schema-to-typescript';
import { format } from 'prettier';
import type { Endpoint } from '../endpoint';
import { endpoints } from '../endpoints';
import { jsonSchemaOf, namedSchemas, type JsonSchema } from '../json-schema';

const banner = '// Made from the joi schemas by `npm run generate`. Do not edit.';
const style = { singleQuote: true, printWidth: 100 };
const parts = ['params', 'query', 'body', 'reply'] as const;

function record(entries: [string, JsonSchema][]): JsonSchema {
  return {
    type: 'object',
    properties: Object.fromEntries(entries),
    required: entries.map(([name]) => name),
    additionalProperties: false,
  };
}

function operationSchema(endpoint: Endpoint): JsonSchema {
  return record(
    parts.flatMap((part): [string, JsonSchema][] => {
      const schema = endpoint[part];
      return schema ? [[part, jsonSchemaOf(schema)]] : [];
    }),
  );
}

function typesSource(all: [string, Endpoint][]): Promise<string> {
  const operations = record(all.map(([name, endpoint]) => [name, operationSchema(endpoint)]));
  const schema = JSON.stringify({ ...operations, definitions: namedSchemas() });
  return compile(
    JSON.parse(schema.replaceAll('#/components/schemas/', '#/definitions/')) as JSONSchema,
    'Operations',
    {
      bannerComment: banner,
      ignoreMinAndMaxItems: true,
      unreachableDefinitions: true,
      style,
    },
  );
}

function routesSource(all: [string, Endpoint][]): Promise<string> {
  const routes = all.map(
    ([name, { method, path, access }]) => `${name}: ${JSON.stringify({ method, path, access })}`,
  );
  const source = `${banner}\n\nexport const routes = {${routes.join()}} as const;`;
  return format(source, { ...style, parser: 'typescript' });
}

/** The generated files and what they should hold. */
export async function generatedSources(): Promise<[URL, string][]> {
  const all = Object.entries<Endpoint>(endpoints);
  return [
    [new URL('../generated/types.ts', import.meta.url), await typesSource(all)],
    [new URL('../generated/routes.ts', import.meta.url), await routesSource(all)],
  ];
}
