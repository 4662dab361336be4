import type { components } from './api';

type Schemas = components['schemas'];

export type TransportMode = Schemas['TransportMode'];
export type Network = Schemas['Network'];
export type TramStop = Schemas['TramStop'];
export type TramPlatform = Schemas['TramPlatform'];
export type TramDirection = Schemas['TramDirection'];
export type TramArrival = Schemas['TramArrival'];
export type TramArrivals = Schemas['TramArrivals'];
export type BusLine = Schemas['BusLine'];
export type BusDirection = Schemas['BusDirection'];
export type BusPole = Schemas['BusPole'];
