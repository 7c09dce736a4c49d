import focusDefinition from '@assets/stills/focus-definition.webp';
import focusMass from '@assets/stills/focus-mass.webp';
import focusMobility from '@assets/stills/focus-mobility.webp';
import focusSkills from '@assets/stills/focus-skills.webp';
import paywall from '@assets/stills/paywall.webp';
import rest from '@assets/stills/rest.webp';
import welcome from '@assets/stills/welcome.webp';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const STILLS = {
  mass: focusMass,
  definition: focusDefinition,
  skills: focusSkills,
  mobility: focusMobility,
  paywall,
  rest,
  welcome,
};

/** A decorative render that fits the box given by className. */
export function AthleteStill({
  name,
  className,
}: {
  name: keyof typeof STILLS;
  className: string;
}): ReactNode {
  return (
    <View aria-hidden className={className}>
      <Image source={STILLS[name]} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}
