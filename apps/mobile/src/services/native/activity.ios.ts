export { createHealthKitActivity as createNativeActivity } from './health-kit';
