import type { Page } from '@playwright/test';

import { defineScreenshots } from '../support/defineScreenshots';

const THREAD_ID = '5f0c1a52-6f0b-4c55-9d53-0d6f6a3f7c11';
const FEEDBACK_API_URL = /:\d+\/feedback(\?|$)/;

function seedStores(states: Record<string, object>) {
  return (page: Page) =>
    page.addInitScript((entries) => {
      for (const [name, state] of entries) {
        localStorage.setItem(`cierzo.${name}`, JSON.stringify({ state, version: 1 }));
      }
    }, Object.entries(states));
}

function buildPin(stopId: string, label: string) {
  const createdAt = new Date().toISOString();
  return { id: label, mode: 'tram', stopId, lat: 41.6, lon: -0.9, radius_m: 250, label, createdAt };
}

function buildMessage(ageMinutes: number, body: string, overrides = {}) {
  const sentAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  return { id: crypto.randomUUID(), from: 'user', body, sentAt, status: 'sent', ...overrides };
}

const pins = { pins: [buildPin('1301', 'home'), buildPin('2401', 'work'), buildPin('9999', 'other')] };
const conversation = [
  buildMessage(1500, 'El tranvía hacia Mago de Oz llega siempre un minuto antes de lo que pone.', {
    attachment: { mode: 'tram', id: '1301', name: 'Plaza España' },
  }),
  buildMessage(90, '¡Gracias por avisar! ¿Te pasa a alguna hora en concreto?', {
    from: 'team',
    isUnread: true,
  }),
];

function seedThread(...laterMessages: object[]) {
  return seedStores({
    pins,
    feedback: { threadId: THREAD_ID, messages: [...conversation, ...laterMessages] },
  });
}

const seedFailedMessage = seedThread(
  buildMessage(2, 'Sobre todo por la mañana.', { status: 'failed', failureReason: 'unreachable' }),
);

function clickButton(name: RegExp) {
  return (page: Page) => page.getByRole('button', { name }).click();
}

function scrollToText(text: RegExp) {
  return (page: Page) => page.getByText(text).last().scrollIntoViewIfNeeded();
}

const scrollToSignature = scrollToText(/unofficial app|no es una app oficial/);

async function openFeedbackFromTab(page: Page) {
  await clickButton(/^(Settings|Ajustes)/)(page);
  await clickButton(/^(Feedback|Escríbenos)/)(page);
}

defineScreenshots('settings', [
  { name: 'default', path: '/settings' },
  { name: 'end', path: '/settings', interact: scrollToSignature },
  { name: 'pins-and-unread', path: '/settings', beforeLaunch: seedThread() },
  { name: 'unread-mark', path: '/tram', beforeLaunch: seedThread() },
  { name: 'relabel', path: '/settings', beforeLaunch: seedThread(), interact: clickButton(/^Plaza España/) },
  { name: 'delete', path: '/settings', interact: clickButton(/^(Delete my data|Borrar mis datos)/) },
  {
    name: 'deletion-pending',
    path: '/settings',
    devSettings: { isOnline: false },
    beforeLaunch: seedStores({ feedback: { erasedThreadIds: [THREAD_ID] } }),
    interact: scrollToSignature,
  },
  { name: 'privacy', path: '/settings/privacy' },
  { name: 'sources', path: '/settings/sources' },
  { name: 'sources-end', path: '/settings/sources', interact: scrollToText(/Bizi Zaragoza/) },
  { name: 'feedback-empty', path: '/tram', interact: openFeedbackFromTab },
  {
    name: 'feedback-thread',
    path: '/tram',
    beforeLaunch: seedThread(buildMessage(5, 'Sobre todo por la mañana.')),
    interact: async (page) => {
      await openFeedbackFromTab(page);
      await page.getByRole('checkbox').click();
      await page.getByRole('textbox').fill('Hoy ha vuelto a pasar, a las ocho y media.');
    },
  },
  {
    name: 'feedback-offline',
    path: '/settings/feedback',
    devSettings: { isOnline: false },
    beforeLaunch: seedThread(buildMessage(2, 'Sobre todo por la mañana.', { status: 'pending' })),
  },
  {
    name: 'feedback-failed',
    path: '/settings/feedback',
    beforeLaunch: async (page) => {
      await seedFailedMessage(page);
      await page.route(FEEDBACK_API_URL, (route) => route.abort());
    },
  },
  {
    name: 'feedback-discard',
    path: '/settings/feedback',
    beforeLaunch: seedFailedMessage,
    interact: clickButton(/^(Discard|Descartar)$/),
  },
  {
    name: 'feedback-too-long',
    path: '/settings/feedback',
    interact: (page) => page.getByRole('textbox').fill('El bus no aparece en el poste. '.repeat(70)),
  },
]);
