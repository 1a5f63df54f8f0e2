import { NativeModules } from 'react-native';

/**
 * Installs a native module whose listed methods resolve to undefined. Call it before requiring the
 * library that binds to it, so that the library's own JavaScript runs.
 */
export function mockNativeModule<Method extends string>(
  moduleName: string,
  methodNames: Method[],
  constants: object = {},
): Record<Method, jest.Mock> {
  const methods = Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
  beforeEach(() => {
    for (const method of Object.values(methods)) method.mockReset().mockResolvedValue(undefined);
  });
  NativeModules[moduleName] = {
    ...constants,
    ...methods,
    getConstants: () => constants,
    addListener: () => undefined,
    removeListeners: () => undefined,
  };
  return methods as Record<Method, jest.Mock>;
}
