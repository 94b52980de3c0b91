import Joi from 'joi';
import type { Endpoint } from '../endpoint';
import { always } from '../shapes/reply';

const safeName = (pattern: RegExp): Joi.StringSchema =>
  Joi.string().max(500).pattern(pattern).message('{#label} is not one that this server gave out');

export const mediaEndpoints = {
  getMedia: {
    method: 'GET',
    path: '/media/{ticket}/{file}',
    summary: 'A file behind a signed address, whole or by Range',
    access: 'anyone',
    params: always({ ticket: safeName(/^[\w.-]+$/), file: safeName(/^[\w-]+\.\w+$/) }),
    file: 'audio/mpeg',
    errors: ['link_expired', 'not_found', 'range_not_satisfiable'],
  },
  getPicture: {
    method: 'GET',
    path: '/pictures/{file}',
    summary: 'A picture of the free library',
    access: 'anyone',
    params: always({ file: safeName(/^[\w-]+\.webp$/) }),
    file: 'image/webp',
    errors: ['not_found'],
  },
} as const satisfies Record<string, Endpoint>;
