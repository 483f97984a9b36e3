import { createTask } from '../../src/pdf/task';

const STEP_DURATION_MS = 20;

/** Returns a step that advances the clock past the end of a time slice. */
function createSlowStep() {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  return () => {
    nowMs += STEP_DURATION_MS;
  };
}

afterEach(() => jest.restoreAllMocks());

it('lets a pending event run when its time slice ends', async () => {
  const runSlowStep = createSlowStep();
  const events = [];
  setImmediate(() => events.push('event'));

  await createTask().forEach(['first', 'second'], item => {
    runSlowStep();
    events.push(item);
  });

  expect(events).toEqual(['first', 'event', 'second']);
});

it('finishes while timers are stopped, as they are in the background on Android', async () => {
  const runSlowStep = createSlowStep();
  jest.spyOn(global, 'setTimeout').mockImplementation(() => {});
  const visitedItems = [];

  await createTask().forEach(['first', 'second'], item => {
    runSlowStep();
    visitedItems.push(item);
  });

  expect(visitedItems).toEqual(['first', 'second']);
});
