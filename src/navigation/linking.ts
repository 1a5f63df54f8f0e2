import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from './types';

export const linking: LinkingOptions<RootRoutes> | undefined = undefined;
