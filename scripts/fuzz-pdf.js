// Usage: node scripts/fuzz-pdf.js [CASE_COUNT] [SEED]
// Runs mutated PDFs through the engine in a worker thread, under caps on memory and time.
const { isMainThread, parentPort, Worker, workerData } = require('node:worker_threads');

const MAX_HEAP_MB = 256;
const CASE_TIMEOUT_MS = 5000;

async function runCases({ caseCount, seed }) {
  require('../test-utils/register-babel');
  const fc = require('fast-check');
  const { buildFuzzInputs, createMutatedFiles, runFuzzCase } = require('../test-utils/pdf-fuzzer');
  const property = fc.asyncProperty(createMutatedFiles(await buildFuzzInputs()), async text => {
    parentPort.postMessage(await runFuzzCase(text));
  });
  await fc.assert(property, { numRuns: caseCount, seed, endOnFailure: true });
}

function superviseWorker([caseCount = 20_000, seed = 1]) {
  const countsByOutcome = {};
  let caseIndex = 0;
  let watchdog;
  const worker = new Worker(__filename, {
    workerData: { caseCount, seed },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  worker.on('message', outcome => {
    caseIndex++;
    countsByOutcome[outcome] = (countsByOutcome[outcome] ?? 0) + 1;
    clearTimeout(watchdog);
    watchdog = setTimeout(() => {
      throw new Error(`case ${caseIndex} of seed ${seed} took over ${CASE_TIMEOUT_MS} ms`);
    }, CASE_TIMEOUT_MS);
  });
  worker.on('exit', () => {
    clearTimeout(watchdog);
    console.log(countsByOutcome);
  });
}

if (isMainThread) {
  superviseWorker(process.argv.slice(2).map(Number));
} else {
  runCases(workerData);
}
