import type { components } from './api';

type Schemas = components['schemas'];

export type TransportMode = Schemas['TransportMode'];
export type Network = Schemas['Network'];
export type TramStop = Schemas['TramStop'];
export type TramPlatform = Schemas['TramPlatform'];
export type TramDirection = Schemas['TramDirection'];
export type TramArrivals = Schemas['TramArrivals'];
export type BusLine = Schemas['BusLine'];
export type BusDirection = Schemas['BusDirection'];
export type BusPole = Schemas['BusPole'];
export type BusEstimates = Schemas['BusEstimates'];
export type BikeStation = Schemas['BikeStation'];
export type BikeStations = Schemas['BikeStations'];
export type Timetable = Schemas['Timetable'];
export type TimetableService = Schemas['TimetableService'];
export type TimetableDay = Schemas['TimetableDay'];
export type FeedbackMessage = Schemas['FeedbackMessage'];
