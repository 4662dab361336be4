export const en = {
  title: 'Feedback',
  hint: 'Write to us and we reply here',
  failedHint: 'A message was not sent',
  team: 'Cierzo team',
  you: 'You',
  unread_one: '{{count}} unread reply',
  unread_other: '{{count}} unread replies',
  empty: {
    title: 'Tell us what you think',
    message: 'A wrong time, a misplaced stop, an idea? Write to us and we will reply here.',
  },
  audience:
    'This reaches the people who make Cierzo, not the tram, bus or Bizi operators. Your message includes the app version ({{appVersion}}).',
  label: 'Message',
  send: 'Send',
  spokenLength: '{{length}} of {{maxLength}} characters',
  attach: 'Attach {{name}}',
  attached: 'Attached: {{name}}',
  errors: {
    empty: 'Write a message first.',
    tooLong_one: '{{count}} character too long. Shorten or split it.',
    tooLong_other: '{{count}} characters too long. Shorten or split it.',
  },
  status: { sending: 'Sending…', waiting: 'Will be sent when you are back online', sent: 'Sent {{time}}' },
  failures: {
    unreachable: 'Not sent: our server is not answering',
    rateLimited: 'Not sent: too many in a row. Wait a while',
    refused: 'Not sent: our server refused it',
  },
  resend: 'Resend',
  discard: {
    action: 'Discard',
    title: 'Discard this message?',
    message: 'It was not sent, and its text will be lost.',
    confirm: 'Discard message',
  },
  repliesUnavailable: "We can't check for replies right now.",
};

export const es: typeof en = {
  title: 'Escríbenos',
  hint: 'Te respondemos aquí mismo',
  failedHint: 'Hay un mensaje sin enviar',
  team: 'Equipo de Cierzo',
  you: 'Tú',
  unread_one: '{{count}} respuesta sin leer',
  unread_other: '{{count}} respuestas sin leer',
  empty: {
    title: 'Cuéntanos',
    message: '¿Un tiempo que no cuadra, una parada mal puesta, una idea? Escríbenos y te respondemos aquí.',
  },
  audience:
    'Lo leemos quienes hacemos Cierzo, no las empresas del tranvía, del bus ni de Bizi. Tu mensaje incluye la versión de la app ({{appVersion}}).',
  label: 'Mensaje',
  send: 'Enviar',
  spokenLength: '{{length}} de {{maxLength}} caracteres',
  attach: 'Adjuntar {{name}}',
  attached: 'Adjunto: {{name}}',
  errors: {
    empty: 'Escribe algo antes de enviar.',
    tooLong_one: 'Sobra {{count}} carácter. Acórtalo o divídelo.',
    tooLong_other: 'Sobran {{count}} caracteres. Acórtalo o divídelo.',
  },
  status: { sending: 'Enviando…', waiting: 'Se enviará cuando tengas conexión', sent: 'Enviado {{time}}' },
  failures: {
    unreachable: 'No enviado: el servidor no responde',
    rateLimited: 'No enviado: van muchos seguidos. Espera un rato',
    refused: 'No enviado: el servidor lo ha rechazado',
  },
  resend: 'Reenviar',
  discard: {
    action: 'Descartar',
    title: '¿Descartar este mensaje?',
    message: 'No se ha enviado y perderás lo que has escrito.',
    confirm: 'Descartar mensaje',
  },
  repliesUnavailable: 'Ahora mismo no podemos ver si hay respuestas.',
};
