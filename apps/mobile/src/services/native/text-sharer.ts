import { Share } from 'react-native';

import type { TextSharer } from '../text-sharer';

export function createNativeTextSharer(): TextSharer {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
