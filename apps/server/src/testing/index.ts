export type { Client, Reply } from './client';
export { classics, poemOf } from './fixtures';
export { password, startTestServer, type Account, type TestServer } from './test-server';
export { launch, type Launched } from './launch';
export { findProgram, freePort, startPostgres, startRedis, type Service } from './real-services';
