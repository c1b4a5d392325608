import { createChild } from './factories';

export const MAYA = createChild();
export const LEO = createChild({ id: 'child-2', name: 'Leo', yearGroup: 'Year 1', colour: 'teal' });
export const IRIS = createChild({ id: 'child-3', name: 'Iris', yearGroup: 'Year 8' });
