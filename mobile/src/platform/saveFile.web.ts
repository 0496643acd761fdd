import type { ExportFile } from '@family-organizer/household/export';

/** Safari reads the file only once the user has agreed to the download. */
const KEEP_MS = 60_000;

export async function saveFile({ name, mimeType, bytes }: ExportFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
