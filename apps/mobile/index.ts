import { registerApp } from './src/register-app';
import { createNativeServices } from './src/services/native';

registerApp(createNativeServices());
