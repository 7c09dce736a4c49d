export const DEMO_MEDIA: Record<string, { video: number; poster: number }> = {};
