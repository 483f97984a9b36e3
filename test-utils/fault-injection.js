import fs from 'node:fs';
import mapValues from 'lodash/mapValues';
import { AppError } from '../src/services/app-error';

const STORAGE_SERVICE_NAMES = ['fileSystem', 'secureStore', 'keyValueStore'];

const getFirstHalf = bytes => bytes.subarray(0, bytes.length / 2);

// What each write leaves behind when it is interrupted.
const PARTIAL_WRITES = {
  writeBase64: (path, base64) =>
    fs.writeFileSync(path, getFirstHalf(Buffer.from(base64, 'base64'))),
  appendBase64: (path, base64) =>
    fs.appendFileSync(path, getFirstHalf(Buffer.from(base64, 'base64'))),
  copyFile: (from, to) => fs.writeFileSync(to, getFirstHalf(fs.readFileSync(from))),
};

function needsSpace(operationName, [path]) {
  if (operationName === 'makeDirectory') {
    return !fs.existsSync(path);
  }
  return operationName in PARTIAL_WRITES || ['setItem', 'setString'].includes(operationName);
}

/**
 * Wraps the storage services. After armFault({ kind, operationIndex }), that operation fails: with
 * kind 'crash' so does every later one, and with 'full disk' every later one that needs space.
 */
export function createFaultInjector(services) {
  let fault = null;
  let operationCount = 0;
  let hasFailed = false;

  function runOperation(operationName, operation, args) {
    const isReached = fault !== null && operationCount++ >= fault.operationIndex;
    if (!isReached || (fault.kind === 'full disk' && !needsSpace(operationName, args))) {
      return operation(...args);
    }
    if (!hasFailed) {
      hasFailed = true;
      PARTIAL_WRITES[operationName]?.(...args);
    }
    const code = fault.kind === 'full disk' ? 'storage-full' : 'file-error';
    throw new AppError(code, `injected ${fault.kind} at ${operationName}`);
  }

  function wrapMember(serviceName, member, name) {
    if (typeof member !== 'function') {
      return member;
    }
    return serviceName === 'keyValueStore'
      ? (...args) => runOperation(name, member, args)
      : async (...args) => runOperation(name, member, args);
  }

  return {
    services: mapValues(services, (service, serviceName) =>
      STORAGE_SERVICE_NAMES.includes(serviceName)
        ? mapValues(service, (member, name) => wrapMember(serviceName, member, name))
        : service,
    ),
    armFault(newFault) {
      fault = newFault;
    },
    wasFaultReached: () => operationCount > fault.operationIndex,
  };
}
