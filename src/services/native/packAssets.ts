/** Rooted at `assets/`, which always exists, so that the app compiles before any pack is built. */
export const packAssets = require.context('../../../assets', true, /^\.\/packs\/(manifest\.json|.+\.pack)$/);
