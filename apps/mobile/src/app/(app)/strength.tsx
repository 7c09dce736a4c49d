export { StrengthScreen as default } from '@/features/progress/strength-screen';
