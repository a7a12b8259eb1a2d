import path from 'node:path';
import { getPackedFileName } from '@/domain/engineProtocol';
import { ASSET_PATHS, type AssetName } from '@/engine/assets';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const CLI_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist', 'cli');
export const GENERATED_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated');
export const ENGINE_PAGE_DIRECTORY = path.join(GENERATED_DIRECTORY, 'engine');

export const ASSET_NAMES = Object.keys(ASSET_PATHS) as AssetName[];

export function getInstalledAssetPath(name: AssetName): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', ASSET_PATHS[name]);
}

export function getPackedAssetPath(name: string): string {
  return path.join(ENGINE_PAGE_DIRECTORY, getPackedFileName(name));
}
