import { Asset } from 'expo-asset';

import archiveModuleId from '../../../assets/basemap/basemap.pmtiles';
import glyphModuleId from '../../../assets/basemap/glyphs/NotoSansRegular/0-255.pbf';
import style from '../../../assets/basemap/style.json';
import type { FileStore } from '../files/Files';

async function resolveAssetUri(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri.`);
  return localUri;
}

/** Has no tiles, so that pins can still be drawn when the archive cannot be copied. */
export const BLANK_STYLE = JSON.stringify({ version: style.version, sources: {}, layers: [] });

/** Returns the style as JSON. Its file URIs are valid only until the app restarts. */
export async function loadBasemapStyle(files: FileStore): Promise<string> {
  const [archiveUri, glyphUri] = await Promise.all([
    resolveAssetUri(archiveModuleId),
    resolveAssetUri(glyphModuleId),
  ]);
  // Android renames assets, and MapLibre finds a glyph file by its font and range.
  const glyphDirectory = files.getCacheUri('glyphs');
  await files.writeFile(
    `${glyphDirectory}/NotoSansRegular/0-255.pbf`,
    await files.readFile(glyphUri),
  );
  return JSON.stringify(style)
    .replace('ARCHIVE_URL', () => archiveUri)
    .replace('GLYPH_URL', () => glyphDirectory);
}
