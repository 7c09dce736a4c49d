import type { TextSharer } from '@/services/text-sharer';

/** Desktop browsers have no share sheet, so this saves the text as a download. */
export function createFakeTextSharer(): TextSharer {
  return {
    async shareText(text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
      link.download = 'shared-text.txt';
      link.click();
    },
  };
}
