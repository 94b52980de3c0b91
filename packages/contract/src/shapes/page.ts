import Joi, { type ObjectSchema, type Schema } from 'joi';
import { nullable } from '../fields';
import { always } from './reply';

export function pageOf(item: Schema): ObjectSchema {
  return always({ items: Joi.array().items(item), nextCursor: nullable(Joi.string()) });
}
