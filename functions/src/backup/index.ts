import type { ServerModule } from '../core/routing';

export const backupModule: ServerModule = {
  addRoutes() {},
  async deleteAccountData() {},
};
