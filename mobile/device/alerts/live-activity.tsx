import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import { font, frame, monospacedDigit, multilineTextAlignment, padding } from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityEnvironment, type LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

export interface TimerFace {
  title: string;
  body: string;
  fromMs: number;
  toMs: number;
}

// Babel turns this into text for the widget extension, so it can use nothing but its arguments and @expo/ui.
function layOut(face: TimerFace, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  // A timer takes all the width that it is offered. Once stale it has stopped, and must not pass for the wait.
  const clock = (size: number): ReactElement =>
    environment.isStale ? (
      <Image systemName="pause.circle" />
    ) : (
      <Text
        timerInterval={{ lower: new Date(face.fromMs), upper: new Date(face.toMs) }}
        countsDown={false}
        modifiers={[
          font({ size, weight: 'semibold' }),
          monospacedDigit(),
          multilineTextAlignment('trailing'),
          frame({ width: size * 4.6, alignment: 'trailing' }),
        ]}
      />
    );
  const icon = <Image systemName="timer" />;
  const words = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ size: 15, weight: 'semibold' })]}>{face.title}</Text>
      <Text modifiers={[font({ size: 13 })]}>{face.body}</Text>
    </VStack>
  );
  return {
    banner: (
      <HStack modifiers={[padding({ all: 15 })]}>
        {words}
        <Spacer />
        {clock(26)}
      </HStack>
    ),
    compactLeading: icon,
    compactTrailing: clock(14),
    minimal: icon,
    expandedLeading: icon,
    expandedTrailing: clock(20),
    expandedBottom: words,
  };
}

export const onSiteActivity = createLiveActivity('OnSite', layOut);
