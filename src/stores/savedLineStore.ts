import { createPersistedStore } from './createPersistedStore';

export const useSavedLineStore = createPersistedStore({ name: 'savedLines', version: 1, fields: {} });
