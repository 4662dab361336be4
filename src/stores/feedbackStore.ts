import { createPersistedStore } from './createPersistedStore';

export const useFeedbackStore = createPersistedStore({ name: 'feedback', version: 1, fields: {} });
