import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../fakes/fakeServer';
import { pressButton, renderApp } from '../renderApp';

/** A fake server that also stores feedback, in `server.messages`. */
export function createFeedbackServer(options = {}) {
  const server = createFakeServer(options);
  let lastSentAtMs = 0;

  const storeMessage = (message) => {
    lastSentAtMs = Math.max(Date.now(), lastSentAtMs + 1);
    server.messages.push({ ...message, sentAt: new Date(lastSentAtMs).toISOString() });
    return server.messages.at(-1);
  };
  const postMessage = ({ body }) =>
    server.createResponse(
      server.messages.find(({ id }) => id === body.id) ?? storeMessage({ ...body, from: 'user' }),
      201,
    );

  Object.assign(server.handlers, {
    'POST /feedback': postMessage,
    'GET /feedback': ({ query }) => ({
      messages: server.messages.filter(
        ({ threadId, sentAt }) => threadId === query.threadId && sentAt > (query.since ?? ''),
      ),
    }),
    'DELETE /feedback': ({ query }) => {
      server.messages = server.messages.filter(({ threadId }) => threadId !== query.threadId);
      return new Response(null, { status: 204 });
    },
  });

  return Object.assign(server, {
    messages: [],
    getBodies: () => server.messages.map(({ body }) => body),
    getFeedbackRequests: (method) =>
      server.getRequests('/feedback').filter((request) => request.method === method),

    addReply(body) {
      const { threadId } = server.messages[0];
      storeMessage({ id: `reply-${server.messages.length}`, threadId, from: 'team', body, context: null });
    },
    /** Answers every send with `status` until `acceptPosts`. */
    rejectPosts(status, headers = {}) {
      server.handlers['POST /feedback'] = () => new Response('{}', { status, headers });
    },
    acceptPosts() {
      server.handlers['POST /feedback'] = postMessage;
    },
    /** Leaves the next send pending until it is resolved (and stored) or rejected. */
    deferNextPost() {
      const { promise, resolve, reject } = Promise.withResolvers();
      server.handlers['POST /feedback'] = async (request) => {
        server.acceptPosts();
        await promise;
        return postMessage(request);
      };
      return { resolve, reject };
    },
  });
}

export async function openFeedback() {
  await pressButton(/^Settings/);
  await pressButton(/^Feedback/);
}

/** Launches the app and opens the thread as a rider does. */
export async function renderFeedback(options = {}) {
  const app = await renderApp({ server: createFeedbackServer(), ...options });
  await openFeedback();
  return app;
}

export function getComposer() {
  return screen.getByLabelText('Message');
}

export async function typeMessage(text) {
  await fireEvent.changeText(getComposer(), text);
}

export async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send');
}

export async function deleteData() {
  await pressButton(/^Delete my data/);
  await pressButton('Delete everything');
}
