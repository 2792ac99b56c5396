/** A file in `Services.exportFiles`. */
export type ExportFile = { name: string; mimeType: 'application/pdf' | 'image/png' };

export interface Sharing {
  /** Opens the share sheet and resolves when it closes, whether or not the user shared. */
  shareFile(file: ExportFile): Promise<void>;
  /** Copies `files` to a directory that the user picks. Null where the share sheet can save. */
  saveToDirectory: ((files: ExportFile[]) => Promise<'saved' | 'cancelled'>) | null;
}
