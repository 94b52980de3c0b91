import Joi from 'joi';
import { count, nullable } from '../fields';
import { Picture } from './poem';
import { always } from './reply';

const tallies = Joi.array().items(always({ code: Joi.string(), poems: count }));

export const Catalogue = always({
  classics: count.description('0 when no classics are loaded'),
  countries: tallies,
  languages: tallies,
  seasonal: always({
    poems: count,
    languages: Joi.array().items(Joi.string()),
    picture: nullable(Picture),
  }),
});
