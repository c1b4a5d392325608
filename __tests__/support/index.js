export * from './device';
export * from './factories';
export * from './fakeServer';
export * from './interactions';
export * from './render';
