import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { LEAVE_MS } from './listView';

const TRAVEL = 24;

/** Slides a row towards its new section while the gap behind it closes. */
export function Leaving({ towards, children }: { towards: 'up' | 'down'; children: ReactNode }) {
  const height = useSharedValue(0);
  const left = useSharedValue(1);
  const travel = towards === 'down' ? TRAVEL : -TRAVEL;
  const gap = useAnimatedStyle(() => ({ marginBottom: (left.get() - 1) * height.get() }));
  const row = useAnimatedStyle(() => ({
    opacity: left.get(),
    transform: [{ translateY: (1 - left.get()) * travel }],
  }));
  const start = ({ nativeEvent }: LayoutChangeEvent) => {
    height.set(nativeEvent.layout.height);
    left.set(withTiming(0, { duration: LEAVE_MS * 0.8 }));
  };
  return (
    <View aria-hidden style={styles.clip}>
      <Animated.View onLayout={start} style={[gap, row]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
