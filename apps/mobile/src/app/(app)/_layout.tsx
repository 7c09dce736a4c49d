export { SignedInLayout as default } from '@/features/shell/signed-in-layout';

// A screen opened by a link gets the tabs beneath it, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
