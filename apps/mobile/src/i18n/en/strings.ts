import { account } from './account';
import { common } from './common';
import { reading } from './reading';
import { writing } from './writing';

export const strings = { ...common, ...account, ...reading, ...writing } as const;
