import noop from 'lodash/noop';

/** Returns enqueueTask(task), which runs task after the earlier ones and settles as task does. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.then(noop, noop);
    return result;
  };
}
