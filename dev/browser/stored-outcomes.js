import { createDefaultOutcomes } from '../stand-ins/outcomes';
import { createStoredMap } from './stored-map';

const entries = createStoredMap('outcomes');

/** The stand-ins' outcomes, shared by the panel and the phone frame, and kept across a reload. */
export const storedOutcomes = {};

for (const [name, defaultValue] of Object.entries(createDefaultOutcomes())) {
  Object.defineProperty(storedOutcomes, name, {
    get: () => entries.get(name) ?? defaultValue,
    set: value => entries.set(name, value),
  });
}
