/** A file that is ready to share or save. */
export type TextFile = { name: string; mimeType: string; content: string };
