export { PlanDayScreen as default } from '@/features/plan/plan-day-screen';
