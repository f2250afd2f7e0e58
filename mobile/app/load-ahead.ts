import { RECORD_TYPES, sessionSchema, syncPageSchema } from '@detention/core';
import { BottomTabView } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { NativeStackView } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { Axios } from 'axios';
import { z } from 'zod';
import { LiveTotals } from '@/components/LogStop/LiveTotals';
import { LogStopScreen } from '@/components/LogStop/LogStopScreen';
import { StampButton } from '@/components/LogStop/StampButton';
import { StampSteps } from '@/components/LogStop/StampSteps';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { openAccount } from '@/stores/account/account';
import { inSteps } from './in-steps';
import { MainStack } from './stacks';
import { Tabs } from './Tabs';

/**
 * Loads Log Stop's code while the database opens; to name a module is to load it. SQLite's thread needs a few turns
 * of this one to get going, then starts up by itself while the rules load, and then answers between the small steps.
 */
export const loadFirstScreen = (): Promise<void> =>
  inSteps([
    () => NavigationContainer,
    () => MainStack,
    () => Tabs,
    () => LogStopScreen,
    () => z.string,
    () => RECORD_TYPES,
    () => NativeStackView,
    () => BottomTabView,
    () => [Screen, Header, LiveTotals, StampSteps, StampButton],
    () => QueryClientProvider,
    () => openAccount,
  ]);

/** While the driver types, loads what a sign-in needs. A schema's first use takes longest, whatever it is given. */
export const loadForSignIn = (): Promise<void> =>
  inSteps([() => Axios, () => sessionSchema.safeParse({ user: {} }), () => syncPageSchema.safeParse({})]);
