import { useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { FakeServices } from '../fakes';
import { DevPanel } from './dev-panel';

const SIDE_BY_SIDE_MIN_WIDTH = 760;

/** Lays the panel out beside the app, or under it in a narrow window, so that it never covers a screen. */
export function createDevFrame(services: FakeServices): ComponentType<PropsWithChildren> {
  const isHidden = window.localStorage.getItem('dev.panel') === 'hidden';

  return function DevFrame({ children }: PropsWithChildren): ReactNode {
    const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
    const [isExpanded, setIsExpanded] = useState(false);
    if (isHidden) return children;
    return (
      <View className={isWide ? 'flex-1 flex-row justify-center gap-8 bg-scrim' : 'flex-1 bg-scrim'}>
        <View
          className={isWide ? 'w-[390px] overflow-hidden border-x border-rule' : 'flex-1 overflow-hidden'}
        >
          {children}
        </View>
        {!isWide && (
          <Touchable
            label="Dev panel"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="min-h-6 items-center justify-center bg-raised"
          >
            <Text variant="overline">Dev panel</Text>
          </Touchable>
        )}
        {(isWide || isExpanded) && (
          <View className={isWide ? 'w-[330px]' : 'h-2/5'}>
            <DevPanel services={services} />
          </View>
        )}
      </View>
    );
  };
}
