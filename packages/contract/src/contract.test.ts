import { readFile } from 'node:fs/promises';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { generatedSources } from './generate/sources';
import { openApiDocument } from './openapi';

test('the generated types and routes are current (run `npm run generate`)', async () => {
  for (const [file, source] of await generatedSources()) {
    expect(await readFile(file, 'utf8')).toBe(source);
  }
});

test('the document is valid OpenAPI 3.1', async () => {
  expect(await new Validator().validate(openApiDocument())).toEqual({ valid: true });
});

test('the document states the limits of the text rules', () => {
  const { requestBody } = openApiDocument().paths['/poems'].post;
  expect(requestBody.content['application/json'].schema.properties).toMatchObject({
    title: { maxLength: 120 },
    body: { maxLength: 20_000 },
    moods: { maxItems: 3 },
  });
});
