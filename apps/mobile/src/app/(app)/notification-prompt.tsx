export { NotificationPromptScreen as default } from '@/features/onboarding/notification-prompt-screen';
