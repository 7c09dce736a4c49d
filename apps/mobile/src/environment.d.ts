/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

// Metro resolves a media file to the id of a bundled asset.
declare module '*.mp4' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
