const { cpSync, rmSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');

/**
 * Replaces `outputDirectory` with the unpacked extension, which is the same for every browser.
 * @param {string} outputDirectory
 * @returns {void}
 */
function buildExtension(outputDirectory) {
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(path.join(__dirname, 'public'), outputDirectory, { recursive: true });
  buildSync({
    absWorkingDir: __dirname,
    entryPoints: ['src/content.ts', 'src/popup.ts'],
    outdir: outputDirectory,
    bundle: true,
    target: 'es2022',
    loader: { '.ttf': 'file' },
    assetNames: '[name]',
  });
}

if (require.main === module) buildExtension(path.join(__dirname, 'dist'));

module.exports = { buildExtension };
