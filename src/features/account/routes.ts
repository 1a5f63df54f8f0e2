import type { ScreenTable } from '@/navigation/types';

import { AccountScreen } from './screens/AccountScreen';
import { SignInScreen } from './screens/SignInScreen';

export interface AccountRoutes {
  Account: undefined;
  SignIn: undefined;
}

export const accountScreens: ScreenTable<AccountRoutes> = {
  Account: () => AccountScreen,
  SignIn: () => SignInScreen,
};
