import { accountEndpoints } from './accounts';
import { mediaEndpoints } from './media';
import { readingEndpoints } from './reading';
import { serviceEndpoints } from './service';
import { writingEndpoints } from './writing';

export const endpoints = {
  ...serviceEndpoints,
  ...accountEndpoints,
  ...readingEndpoints,
  ...writingEndpoints,
  ...mediaEndpoints,
};
