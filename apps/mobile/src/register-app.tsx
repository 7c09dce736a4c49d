import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { ServicesContext, type Services } from './services/services';

const routeContext = require.context('./app', true, /\.tsx?$/);

/** Replaces expo-router/entry, so that an entry point can pass its services and wrap the app in a Frame. */
export function registerApp(services: Services, Frame: ComponentType<PropsWithChildren> = Fragment): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <Frame>
        <ExpoRoot context={routeContext} />
      </Frame>
    </ServicesContext>
  ));
}
