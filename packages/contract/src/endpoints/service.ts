import Joi from 'joi';
import type { Endpoint } from '../endpoint';
import { always } from '../shapes/reply';

export const serviceEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once the server and its database are ready',
    access: 'anyone',
    reply: always({ status: Joi.string().valid('ok') }),
    errors: ['unavailable'],
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'anyone',
    reply: Joi.object().unknown(),
  },
} as const satisfies Record<string, Endpoint>;
