import Joi, { type ObjectSchema, type SchemaMap } from 'joi';

/** An object whose fields are always there. */
export function always(keys: SchemaMap): ObjectSchema {
  return Joi.object(keys).fork(Object.keys(keys), (field) => field.required());
}

export const anyText = Joi.string().allow('');
