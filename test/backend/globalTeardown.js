module.exports = () => globalThis.stopBackend?.();
