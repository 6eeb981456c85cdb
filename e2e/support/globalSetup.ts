import { buildWebExport } from '../../dev/web/webExport';

export default function setUpWebExport(): void {
  if (!process.env.REUSE_WEB_EXPORT) buildWebExport();
}
