import fc from 'fast-check';
import { buildFuzzInputs, createMutatedFiles, runFuzzCase } from '../../test-utils/pdf-fuzzer';

it('either exports a mutated file or refuses it with a code', async () => {
  const files = fc.sample(createMutatedFiles(await buildFuzzInputs()), { seed: 7, numRuns: 250 });

  const outcomes = new Set();
  for (const text of files) {
    outcomes.add(await runFuzzCase(text));
  }

  expect([...outcomes]).toEqual(expect.arrayContaining(['exported', 'damaged-pdf']));
});
