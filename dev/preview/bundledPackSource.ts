import type { PackSource } from '@/services/packReader';
import type { DevAddress } from '../address';

/** The asset server stands in for the packs inside the app. */
export function createBundledPackSource({ host, ports }: DevAddress): PackSource {
  const baseUrl = `http://${host}:${ports.assets}/packs`;
  return {
    async readManifest() {
      const response = await fetch(`${baseUrl}/manifest.json`);
      return response.ok ? response.json() : { packs: {} };
    },
    async readText(path) {
      const response = await fetch(`${baseUrl}/${path}`);
      if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
      return response.text();
    },
  };
}
