const { startSharedBackend } = require('../../dev/backend/startSharedBackend');

module.exports = async function globalSetup() {
  globalThis.stopBackend = await startSharedBackend('build/test-backend');
};
