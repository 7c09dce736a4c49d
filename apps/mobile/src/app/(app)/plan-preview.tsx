export { PlanPreviewScreen as default } from '@/features/plan/plan-preview-screen';
