require('tsx/cjs');
const { startPreviewServer } = require('./preview-server');

/** Builds the preview once for every browser test file. */
module.exports = async () => {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
};
