import { metersBetween, type Position } from '@detention/core';
import { answerFor, phone, prompt } from './phone';

const GeofencingEventType = { Enter: 1, Exit: 2 };

function isInside() {
  const { latitude, longitude, radius } = phone.fence!.region;
  return metersBetween(phone.position, { lat: latitude, lng: longitude }) <= radius;
}

/** Tells the task which side the phone is on, as both systems do on every registration and crossing. */
export function reportFence() {
  if (!phone.fence || !phone.isLocationOn) return;
  const task = phone.process.tasks.get(phone.fence.task);
  if (!task) {
    phone.fence = null;
    return;
  }
  const data = { eventType: GeofencingEventType[isInside() ? 'Enter' : 'Exit'], region: phone.fence.region };
  // Android never removes duplicates.
  for (let copy = 0; copy < (phone.system === 'android' ? 2 : 1); copy++) phone.work.push(task({ data, error: null }));
}

export async function driveTo(position: Position) {
  const wasInside = phone.fence && isInside();
  phone.position = position;
  if (phone.fence && isInside() !== wasInside) reportFence();
  await Promise.all(phone.work.splice(0));
}

export const aLocation = (fields: object = {}) => ({
  coords: { latitude: phone.position.lat, longitude: phone.position.lng, accuracy: 8 },
  timestamp: Date.now(),
  ...fields,
});

const foregroundAnswer = () => ({
  ...answerFor('foreground'),
  [phone.system]: {
    accuracy: { ios: ['reduced', 'full'], android: ['coarse', 'fine'] }[phone.system][+phone.isPrecise],
  },
});

function requireBackground() {
  if (phone.grants.background !== 'granted') throw new Error('Not authorized to use background location services');
}

export const fakeLocation = {
  Accuracy: { High: 4 },
  GeofencingEventType,
  hasServicesEnabledAsync: async () => phone.isLocationOn,
  getCurrentPositionAsync: jest.fn(async (_options: object) => aLocation()),
  getForegroundPermissionsAsync: async () => foregroundAnswer(),
  async requestForegroundPermissionsAsync() {
    prompt('foreground');
    return foregroundAnswer();
  },
  getBackgroundPermissionsAsync: async () => answerFor('background'),
  async requestBackgroundPermissionsAsync() {
    if (phone.grants.foreground === 'granted') prompt('background');
    return answerFor('background');
  },
  async startGeofencingAsync(task: string, [region]: NonNullable<typeof phone.fence>['region'][]) {
    requireBackground();
    // With location off the call still resolves, and nothing is watched.
    phone.fence = phone.isLocationOn ? { task, region } : null;
    reportFence();
  },
  async stopGeofencingAsync() {
    requireBackground();
    phone.fence = null;
  },
};

export const fakeTaskManager = {
  defineTask: (name: string, task: (body: object) => Promise<void>) => phone.process.tasks.set(name, task),
  isTaskRegisteredAsync: async (name: string) => phone.fence?.task === name,
  async unregisterTaskAsync(name: string) {
    if (phone.fence?.task !== name) throw new Error(`Task '${name}' not found`);
    phone.fence = null;
  },
};
