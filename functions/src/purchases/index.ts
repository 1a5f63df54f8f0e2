import type { ServerModule } from '../core/routing';

export const purchasesModule: ServerModule = {
  addRoutes() {},
  async deleteAccountData() {},
};
