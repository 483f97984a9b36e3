import { NativeModules } from 'react-native';
import { rethrowWithCode } from './native-error';

const { PrinterModule } = NativeModules;

export const printer = {
  printFile: ({ path, jobName }) =>
    PrinterModule.printFile(path, jobName).catch(rethrowWithCode('print-error')),
};
