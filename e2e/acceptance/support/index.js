export * from './http';
export * from './parents';
export * from './server';
export * from './uploads';
export * from './waitUntil';
