import type { components } from './schema';

/** A request or response model of the server, by its name in openapi.json. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
