import type { ServerModule } from '../core/routing';

export const sharesModule: ServerModule = {
  addRoutes() {},
  async deleteAccountData() {},
};
