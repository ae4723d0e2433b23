export * from './errors';
export * from './live';
export * from './operators';
export * from './plan';
export * from './primitives';
export * from './stations';
