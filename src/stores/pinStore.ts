import { number, object, string } from 'yup';

import { insertPin, PIN_LABELS, type PinLabel, type PinnedStop } from '@/domain/pins';

import { createPersistedStore } from './createPersistedStore';
import { createListParser } from './storedFields';

const pinSchema = object({
  id: string().required(),
  mode: string()
    .oneOf(['tram'] as const)
    .required(),
  stopId: string().required(),
  lat: number().required(),
  lon: number().required(),
  radius_m: number().required(),
  label: string().oneOf(PIN_LABELS).required(),
  createdAt: string().required(),
});

export const usePinStore = createPersistedStore<{ pins: PinnedStop[] }>({
  name: 'pins',
  version: 1,
  fields: { pins: createListParser(pinSchema) },
});

export function addPin(pin: PinnedStop): void {
  usePinStore.setState(({ pins }) => ({ pins: insertPin(pins, pin) }));
}

export function removePin(pinId: string): void {
  usePinStore.setState(({ pins }) => ({ pins: pins.filter(({ id }) => id !== pinId) }));
}

export function relabelPin(pinId: string, label: PinLabel): void {
  usePinStore.setState(({ pins }) => ({
    pins: pins.map((pin) => (pin.id === pinId ? { ...pin, label } : pin)),
  }));
}
