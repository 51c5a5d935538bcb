module.exports = () => globalThis.previewServer.close();
