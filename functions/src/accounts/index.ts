import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { getAccount, removeDevice, requestCode, verifyCode } from '@contracts/api/accounts';

import { getAccountReference } from '../core/accountRecords';
import { getCallerAddress } from '../core/rateLimit';
import { addPublicEndpoint, addSignedInEndpoint, type ServerModule } from '../core/routing';
import { deleteUserAndDocuments, finishAccountDeletions } from './deletion';
import { readAccount } from './readAccount';
import { findOrCreateUid, registerDevice } from './registration';
import { redeemSignInCode, sendSignInCode } from './signInCodes';

export const accountsModule: ServerModule = {
  addRoutes(router, dependencies) {
    const { auth, firestore } = dependencies;

    addPublicEndpoint(router, requestCode, async (body, request) => {
      await sendSignInCode(dependencies, body, getCallerAddress(request));
      return {};
    });

    addPublicEndpoint(router, verifyCode, async body => {
      const deviceId = await redeemSignInCode(dependencies, body);
      const uid = await findOrCreateUid(auth, body.email);
      await registerDevice(
        dependencies,
        { uid, email: body.email },
        { id: deviceId, name: body.deviceName },
      );
      return { customToken: await auth.createCustomToken(uid, { deviceId }) };
    });

    addSignedInEndpoint(router, dependencies, getAccount, readAccount);

    addSignedInEndpoint(
      router,
      dependencies,
      removeDevice,
      async (_dependencies, { uid }, body) => {
        await getAccountReference(firestore, uid).update(
          new FieldPath('devices', body.deviceId),
          FieldValue.delete(),
        );
        return {};
      },
    );
  },

  deleteAccountData: deleteUserAndDocuments,
  runMaintenance: finishAccountDeletions,
};
