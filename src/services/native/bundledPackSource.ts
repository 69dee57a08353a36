import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { PackManifest } from '@/lib/packs/manifest';
import type { PackSource } from '../packReader';
import { packAssets } from './packAssets';

const MANIFEST_KEY = './packs/manifest.json';

export const bundledPackSource: PackSource = {
  async readManifest() {
    return packAssets.keys().includes(MANIFEST_KEY) ? packAssets<PackManifest>(MANIFEST_KEY) : { packs: {} };
  },
  async readText(path) {
    // In a release build this copies the asset out of the app package and uses no network.
    const { localUri } = await Asset.fromModule(packAssets<number>(`./packs/${path}`)).downloadAsync();
    if (!localUri) throw new Error(`asset "${path}" has no localUri`);
    return new File(localUri).text();
  },
};
