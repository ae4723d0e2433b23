export * from './colors';
export * from './fonts';
export * from './motion';
export * from './tokens';
export * from './typography';
