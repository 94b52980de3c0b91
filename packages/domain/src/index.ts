export * from './countries';
export * from './languages';
export * from './moods';
export * from './plans';
export * from './publishing';
export * from './text-rules';
export * from './verse';
