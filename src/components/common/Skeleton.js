import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import Card from './Card';

const placeholderRows = (count) =>
  Array.from({ length: count }, (_, index) => (
    <Card key={index} className="flex-row items-center gap-3">
      <View className="h-14 w-14 rounded-xl bg-sunken" />
      <View className="flex-1 gap-2.5">
        <View className="h-3.5 w-4/5 rounded-full bg-sunken" />
        <View className="h-3 w-2/5 rounded-full bg-sunken" />
      </View>
    </Card>
  ));

// One pulsing block sized by `className`, or with `rows` a list of card placeholders.
export default function Skeleton({ rows, className = '' }) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return rows ? (
    // Focusable, so that a keyboard can scroll a page that holds nothing else.
    <View accessible tabIndex={0} role="progressbar" aria-label="Loading" className={className}>
      <Animated.View style={{ opacity, gap: 12 }}>{placeholderRows(rows)}</Animated.View>
    </View>
  ) : (
    <View aria-hidden className={`overflow-hidden rounded-xl ${className}`}>
      <Animated.View style={{ opacity, flex: 1 }}>
        <View className="flex-1 bg-sunken" />
      </Animated.View>
    </View>
  );
}
