import { textRules } from '@caesura/domain';
import Joi from 'joi';
import { id, nullable, text, webAddress } from '../fields';
import { always, anyText } from './reply';

export const PoetKind = Joi.string().valid('classic', 'contemporary');

export const PoetLink = always({
  label: text(textRules.linkLabel).trim(),
  url: webAddress,
  kind: Joi.string().valid('website', 'social'),
});

export const Poet = always({
  id,
  kind: PoetKind,
  penName: Joi.string().description("For a classic poet, the poet's name"),
  country: Joi.string(),
  bio: anyText,
  links: Joi.array().items(PoetLink),
  birthYear: nullable(Joi.number().integer()),
  deathYear: nullable(Joi.number().integer()),
});
