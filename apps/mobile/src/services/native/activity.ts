// Metro resolves activity.ios.ts on iOS, so each platform bundles only its own health library.
export { createHealthConnectActivity as createNativeActivity } from './health-connect';
