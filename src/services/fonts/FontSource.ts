/** `text` and `title` are the interface fonts; `name` is the heavy font of the Name tool. */
export type FontRole = 'text' | 'title' | 'name';

/** The bundled TrueType files, for glyph outlines, text measurement and embedding in print HTML. */
export interface FontSource {
  readBuffer(role: FontRole): Promise<ArrayBuffer>;
  readBase64(role: FontRole): Promise<string>;
}
