import path from 'node:path';

export function getAssetPath(fileName: string): string {
  return path.join(__dirname, '../assets', fileName);
}
