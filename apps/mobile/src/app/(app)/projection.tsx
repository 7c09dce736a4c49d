export { ProjectionScreen as default } from '@/features/projection/projection-screen';
