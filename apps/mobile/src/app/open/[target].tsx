export { OpenLinkScreen as default } from '@/features/shell/open-link-screen';
