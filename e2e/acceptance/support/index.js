export * from './http';
export * from './parents';
export * from './server';
