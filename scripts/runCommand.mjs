import { execFileSync } from 'node:child_process';

/** Returns standard output, and throws when the exit code is not zero. */
export function runCommand(executable, commandArguments) {
  return execFileSync(executable, commandArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** `scriptPath` is relative to the react-native package. */
export function runReactNativeScript(scriptPath, commandArguments) {
  return runCommand(process.execPath, [
    `node_modules/react-native/${scriptPath}`,
    ...commandArguments,
  ]);
}
