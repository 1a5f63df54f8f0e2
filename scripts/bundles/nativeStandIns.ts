// The least that Android's native side must answer for the release bundle to reach Home.
import Sqlite from 'better-sqlite3';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

import { SETTINGS_KEY } from '@/modules/settings/settingsStore';

const WINDOW = { width: 360, height: 780, scale: 2, fontScale: 1 };

type Members = Record<PropertyKey, unknown>;

/** Has `members`. Any other member is a function that does nothing and resolves to undefined. */
function createStub(members: Members = {}): Members {
  return new Proxy(members, {
    get: (target, name) =>
      name in target || name === 'then' ? target[name] : async () => undefined,
  });
}

function createModule(constants: Members, methods: Members = {}): Members {
  return createStub({ ...constants, ...methods, getConstants: () => constants });
}

function createNativeModules(): Members {
  const storedValues: Members = { [SETTINGS_KEY]: JSON.stringify({ hasOnboarded: true }) };
  const modules: Members = {
    AppState: createModule({ initialAppState: 'active' }),
    DeviceInfo: createModule({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    // Every flag keeps its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    PlatformConstants: createModule({ Version: 36, reactNativeVersion: { major: 0, minor: 86 } }),
    PlatformSupport: createModule({}, { takeSharedFiles: async () => [] }),
    RNAsyncStorage: createStub({
      getValues: async (_database: string, keys: string[]) =>
        keys.map(key => ({ key, value: storedValues[key] })),
    }),
    RNCNetInfo: createStub({ getCurrentState: async () => ({ type: 'none', isConnected: false }) }),
    RNFSManager: createModule({ RNFSDocumentDirectoryPath: '/documents' }),
    AndroidWidget: createStub({ getWidgetInfo: async () => [] }),
    NotifeeApiModule: createStub({
      getTriggerNotificationIds: async () => [],
      getNotificationSettings: async () => ({ android: {} }),
    }),
    RNPermissions: createStub({ checkNotifications: async () => ({ status: 'granted' }) }),
  };
  return new Proxy(modules, {
    get: (target, name) => (name in target ? target[name] : createModule({})),
  });
}

function openDatabase(): Members {
  const database = new Sqlite(':memory:');
  return createStub({
    async executeRaw(statement: string, parameters: unknown[]) {
      const prepared = database.prepare(statement);
      if (prepared.reader) return { rawRows: prepared.raw().all(...parameters) };
      prepared.run(...parameters);
      return { rawRows: [] };
    },
  });
}

/** Reports the props of each view that React creates. */
function createUiManager(onView: (props: Members) => void): Members {
  let dispatchEvent: (target: unknown, type: string, event: object) => void;
  const createNode = () => ({});
  return createStub({
    registerEventHandler: (handler: typeof dispatchEvent) => (dispatchEvent = handler),
    createNode(_tag: number, name: string, _rootTag: number, props: Members, target: unknown) {
      onView(props);
      // The provider renders no children until it knows the insets.
      if (name === 'RNCSafeAreaProvider') {
        const insets = { top: 0, right: 0, bottom: 0, left: 0 };
        setTimeout(() => dispatchEvent(target, 'topInsetsChange', { insets }));
      }
      return createNode();
    },
    cloneNodeWithNewChildren: createNode,
    cloneNodeWithNewChildrenAndProps: createNode,
    cloneNodeWithNewProps: createNode,
    createChildSet: () => [],
    unstable_getCurrentEventPriority: () => undefined,
  });
}

/** The globals that React Native's runtime and the JSI libraries install. */
export function createNativeGlobals(onView: (props: Members) => void): Members {
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: createUiManager(onView),
    nativeModuleProxy: createNativeModules(),
    NitroModulesProxy: createStub({
      version: nitroVersion,
      createHybridObject: () => createStub(),
    }),
    __OPSQLiteProxy: createStub({ open: openDatabase }),
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub(),
  };
}
