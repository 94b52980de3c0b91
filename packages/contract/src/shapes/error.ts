import { publishingNeeds } from '@caesura/domain';
import Joi from 'joi';
import { errorStatuses } from '../errors';
import { count } from '../fields';
import { always } from './reply';

export const ErrorReply = always({
  error: always({
    code: Joi.string().valid(...Object.keys(errorStatuses)),
    message: Joi.string(),
  }).keys({
    field: Joi.string().description('With `invalid_request`: the input at fault'),
    missing: Joi.array()
      .items(Joi.string().valid(...publishingNeeds))
      .description('With `incomplete_poem`: what publishing still needs'),
    retryAfter: count.description('With `rate_limited`: seconds to wait'),
  }),
});
