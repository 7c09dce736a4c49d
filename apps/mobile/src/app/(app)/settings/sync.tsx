export { SyncScreen as default } from '@/features/settings/sync-screen';
