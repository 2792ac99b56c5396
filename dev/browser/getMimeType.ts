const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  svg: 'image/svg+xml',
};

export function getMimeType(extension: string): string {
  return MIME_TYPES[extension] ?? 'application/octet-stream';
}
