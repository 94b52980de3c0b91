// What the server imports: the joi schemas and the OpenAPI document made from them.
export type { Access, Endpoint } from './endpoint';
export { endpoints } from './endpoints';
export * as fields from './fields';
export { openApiDocument } from './openapi';
