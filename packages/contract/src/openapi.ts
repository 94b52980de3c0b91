import type { Schema } from 'joi';
import type { Access, Endpoint } from './endpoint';
import { endpoints } from './endpoints';
import { errorStatuses, type ErrorCode } from './errors';
import { jsonSchemaOf, namedSchemas } from './json-schema';
import { ErrorReply } from './shapes';

const security: Record<Access, object[]> = {
  anyone: [],
  optional: [{}, { bearer: [] }],
  account: [{ bearer: [] }],
};

function json(schema: Schema): object {
  return { 'application/json': { schema: jsonSchemaOf(schema) } };
}

function parameters(place: 'path' | 'query', schema: Schema | undefined): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchemaOf(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function success({ reply, file, status }: Endpoint): object {
  if (reply) return { [status ?? 200]: { description: 'Success', content: json(reply) } };
  if (!file) return { 204: { description: 'Done' } };
  return {
    200: { description: 'The file', content: { [file]: {} } },
    206: { description: 'The range that was asked for', content: { [file]: {} } },
  };
}

function refusals(endpoint: Endpoint): object {
  const codes: ErrorCode[] = ['invalid_request', 'rate_limited', ...(endpoint.errors ?? [])];
  if (endpoint.access !== 'anyone') codes.push('unauthenticated');
  if (endpoint.body) codes.push('malformed_json', 'body_too_large', 'unsupported_media_type');
  const responses: Record<number, object> = {};
  for (const status of new Set(codes.map((code) => errorStatuses[code]))) {
    const description = codes.filter((code) => errorStatuses[code] === status).join(', ');
    responses[status] = { description, content: json(ErrorReply) };
  }
  return responses;
}

export function openApiDocument(): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(endpoints)) {
    (paths[endpoint.path] ??= {})[endpoint.method.toLowerCase()] = {
      operationId,
      summary: endpoint.summary,
      security: security[endpoint.access],
      parameters: [...parameters('path', endpoint.params), ...parameters('query', endpoint.query)],
      ...(endpoint.body && { requestBody: { required: true, content: json(endpoint.body) } }),
      responses: { ...success(endpoint), ...refusals(endpoint) },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Caesura', version: '1' },
    paths,
    components: {
      schemas: namedSchemas(),
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}
