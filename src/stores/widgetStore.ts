import { createPersistedStore } from './createPersistedStore';

export const useWidgetStore = createPersistedStore({ name: 'widgets', version: 1, fields: {} });
