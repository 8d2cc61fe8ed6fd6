import type {components} from './schema';

/** The named schemas of the API, such as `Schemas['Customer']`. */
export type Schemas = components['schemas'];
