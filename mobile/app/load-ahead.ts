import { RECORD_TYPES } from '@detention/core';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { z } from 'zod';
import { LiveTotals } from '@/components/LogStop/LiveTotals';
import { LogStopScreen } from '@/components/LogStop/LogStopScreen';
import { StampButton } from '@/components/LogStop/StampButton';
import { StampSteps } from '@/components/LogStop/StampSteps';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { inSteps } from './in-steps';
import { MainStack } from './stacks';
import { Tabs } from './Tabs';

/**
 * Loads Log Stop's code while the database opens; to name a module is to load it. The rules take longest and so
 * come last, since SQLite's thread needs a few turns of this one before it can get on by itself.
 */
export const loadFirstScreen = (): Promise<void> =>
  inSteps([
    () => NavigationContainer,
    () => MainStack,
    () => Tabs,
    () => LogStopScreen,
    () => [Screen, Header, LiveTotals, StampSteps, StampButton],
    () => QueryClientProvider,
    () => z.string,
    () => RECORD_TYPES,
  ]);
