export const en = {
  walking: 'On foot',
  appearance: 'Appearance',
  data: 'Data',
  widgets: { title: 'Widgets', hint: 'Choose what each one shows' },
  pace: {
    title: 'Walking pace',
    detail: '{{meters}} metres a minute',
    slow: 'Slow',
    normal: 'Normal',
    fast: 'Fast',
  },
  routing: {
    title: 'Walk along streets',
    on: 'Sends your position rounded to about 100\u00a0m, never the exact one.',
    off: 'Walks are estimated from a straight line. No coordinates are sent.',
  },
  pins: {
    title: 'Pinned stops',
    empty: 'None yet',
    emptyHint: 'On the Tram tab, tap “{{button}}” at home or at work.',
    unnamed: 'Stop {{id}}',
    relabel: 'Change the label',
    labelQuestion: 'Where do you use this stop?',
    remove: 'Unpin {{stop}}',
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Automatic', en: 'English', es: 'Español' },
  deletion: {
    action: 'Delete my data',
    title: 'Delete all your data?',
    message:
      'This erases your pinned stops, lines, favourites, widget choices and settings from this phone, and your messages from our server too. It cannot be undone.',
    confirm: 'Delete everything',
    done: 'Your data is deleted from this phone',
    pending: 'Your messages are still on our server. They will be deleted as soon as Cierzo can connect.',
  },
  disclaimer:
    'Cierzo is an unofficial app. It is independent of Zaragoza City Council and of the tram, bus and Bizi operators, and none of them endorses it.',
  privacy: {
    title: 'Privacy',
    summaryTitle: 'No accounts, ads or tracking',
    summary: 'Cierzo does not know who you are, and never sends your exact position.',
    sent: 'What leaves your phone',
    kept: 'What stays on it',
    topics: {
      stops: {
        title: 'The stops you look at',
        text: 'To get times and walks, Cierzo sends our server the number of the stop, pole or station, with nothing that identifies you. That is often the nearest one, so it hints at where you are.',
      },
      area: {
        title: 'Your area, rounded',
        text: 'To measure a walk, your position is rounded to a grid of about 110\u00a0×\u00a085\u00a0m. Our server gets only that grid point and does not store it. Turn off “Walk along streets” and it is not sent.',
      },
      feedback: {
        title: 'Your messages',
        text: 'Only if you write to us: the text, the app version, a stop if you attach it, and a random code that brings you our reply. We keep them until you tap “Delete my data”, and our backups for about 14 days more.',
      },
      widgets: {
        title: 'Widgets',
        text: 'A widget asks our server for its stop, pole or the list of stations, even while the app is closed. It sends no position. On Android, another app could read the widget’s picture, which names its stop.',
      },
      maps: {
        title: 'Maps',
        text: 'Maps come from Apple on iPhone and from Google on Android. They learn which area is on screen, under their own privacy policies.',
      },
      address: {
        title: 'Your IP address',
        text: 'Every internet request carries it. Our server does not log or store it, and the city and the operators never see it.',
      },
      position: {
        title: 'Your exact position',
        text: 'Your phone works out the nearest stop by itself. A pinned stop remembers where you pinned it, on this phone only.',
      },
      choices: {
        title: 'Your choices',
        text: 'Pinned stops, lines, favourites, usual directions, recent walks and settings. On an iPhone they can be part of its own backup. “Delete my data” erases them.',
      },
    },
  },
  sources: {
    title: 'Data sources',
    unofficial: 'Unofficial app',
    estimates: {
      title: 'Times are estimates',
      text: 'They are the service’s own forecasts and can change. Those with a ~ in front are worked out by Cierzo. Bike counts refresh every few minutes.',
    },
    section: 'Where the data comes from',
    city: {
      title: 'Live times and bikes',
      text: 'Open data from Zaragoza City Council, reused under Law 37/2007. Each screen says when its figures were last updated.',
    },
    network: {
      title: 'Stops, lines and timetables',
      text: 'Published by the Ministerio de Transportes y Movilidad Sostenible, and processed by Cierzo.',
    },
    streets: {
      title: 'Streets',
      text: 'Walks are measured on OpenStreetMap data, available under the Open Database License (ODbL).',
    },
    bikes: {
      title: 'Bizi Zaragoza',
      text: 'When the city’s station list fails, the counts come from Bizi Zaragoza’s public feed.',
    },
    validFrom: 'Data dated {{date}}',
    downloadedOn: 'Downloaded on {{date}}',
    linkFailed: 'The link could not be opened.',
  },
};

export const es: typeof en = {
  walking: 'A pie',
  appearance: 'Aspecto',
  data: 'Datos',
  widgets: { title: 'Widgets', hint: 'Elige qué muestra cada uno' },
  pace: {
    title: 'Tu paso',
    detail: '{{meters}} metros por minuto',
    slow: 'Tranquilo',
    normal: 'Normal',
    fast: 'Rápido',
  },
  routing: {
    title: 'Ruta por calles',
    on: 'Envía tu ubicación redondeada a unos 100\u00a0m, nunca la exacta.',
    off: 'El camino se estima en línea recta. No se envían coordenadas.',
  },
  pins: {
    title: 'Paradas fijadas',
    empty: 'Aún no tienes ninguna',
    emptyHint: 'En Tranvía, toca «{{button}}» cuando estés en casa o en el trabajo.',
    unnamed: 'Parada {{id}}',
    relabel: 'Cambiar la etiqueta',
    labelQuestion: '¿Desde dónde usas esta parada?',
    remove: 'Quitar {{stop}}',
  },
  theme: { title: 'Tema', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  language: { title: 'Idioma', system: 'Automático', en: 'English', es: 'Español' },
  deletion: {
    action: 'Borrar mis datos',
    title: '¿Borrar todos tus datos?',
    message:
      'Se borrarán de este móvil tus paradas fijadas, líneas, favoritos, widgets y ajustes, y tus mensajes también de nuestro servidor. No se puede deshacer.',
    confirm: 'Borrarlo todo',
    done: 'Tus datos se han borrado de este móvil',
    pending: 'Tus mensajes siguen en nuestro servidor. Se borrarán en cuanto Cierzo pueda conectarse.',
  },
  disclaimer:
    'Cierzo no es una app oficial. No depende del Ayuntamiento de Zaragoza ni de las empresas del tranvía, del bus o de Bizi, ni cuenta con su respaldo.',
  privacy: {
    title: 'Privacidad',
    summaryTitle: 'Sin cuentas, anuncios ni rastreo',
    summary: 'Cierzo no sabe quién eres y nunca envía tu ubicación exacta.',
    sent: 'Lo que sale de tu móvil',
    kept: 'Lo que se queda en él',
    topics: {
      stops: {
        title: 'Las paradas que consultas',
        text: 'Para darte tiempos y distancias, Cierzo envía a nuestro servidor el número de la parada, el poste o la estación, sin nada que te identifique. Suele ser la más cercana, así que da una idea de por dónde estás.',
      },
      area: {
        title: 'Tu zona, redondeada',
        text: 'Para medir el camino a pie, tu ubicación se redondea a una cuadrícula de unos 110\u00a0×\u00a085\u00a0m. Nuestro servidor solo recibe ese punto y no lo guarda. Si desactivas «Ruta por calles», no se envía.',
      },
      feedback: {
        title: 'Tus mensajes',
        text: 'Solo si nos escribes: el texto, la versión de la app, una parada si la adjuntas y un código aleatorio para hacerte llegar la respuesta. Los guardamos hasta que toques «Borrar mis datos», y en nuestras copias de seguridad unos 14 días más.',
      },
      widgets: {
        title: 'Los widgets',
        text: 'Cada widget pide a nuestro servidor su parada, su poste o la lista de estaciones, aunque la app esté cerrada. No envía tu ubicación. En Android, otra app podría leer la imagen del widget, donde aparece su parada.',
      },
      maps: {
        title: 'Los mapas',
        text: 'Los sirve Apple en iPhone y Google en Android. Saben qué zona tienes en pantalla y aplican sus propias políticas de privacidad.',
      },
      address: {
        title: 'Tu dirección IP',
        text: 'Va en cualquier conexión a internet. Nuestro servidor no la registra ni la guarda, y ni el Ayuntamiento ni las empresas de transporte llegan a verla.',
      },
      position: {
        title: 'Tu ubicación exacta',
        text: 'Es tu móvil el que busca la parada más cercana. Una parada fijada recuerda dónde la fijaste, solo en este móvil.',
      },
      choices: {
        title: 'Tus preferencias',
        text: 'Paradas fijadas, líneas, favoritos, sentidos habituales, caminos recientes y ajustes. En un iPhone pueden entrar en su copia de seguridad. «Borrar mis datos» los elimina.',
      },
    },
  },
  sources: {
    title: 'Fuentes de datos',
    unofficial: 'App no oficial',
    estimates: {
      title: 'Los tiempos son orientativos',
      text: 'Son previsiones del propio servicio y pueden cambiar. Los marcados con ~ los calcula Cierzo. Las bicis se actualizan cada pocos minutos.',
    },
    section: 'De dónde salen los datos',
    city: {
      title: 'Llegadas y bicis en tiempo real',
      text: 'Datos abiertos del Ayuntamiento de Zaragoza, reutilizados según la Ley 37/2007. Cada pantalla indica de cuándo son sus datos.',
    },
    network: {
      title: 'Paradas, líneas y horarios',
      text: 'Publicados por el Ministerio de Transportes y Movilidad Sostenible y procesados por Cierzo.',
    },
    streets: {
      title: 'Calles',
      text: 'Los caminos a pie se miden con datos de OpenStreetMap, disponibles bajo la licencia Open Database License (ODbL).',
    },
    bikes: {
      title: 'Bizi Zaragoza',
      text: 'Cuando falla la lista de estaciones del Ayuntamiento, usamos los datos públicos de Bizi Zaragoza.',
    },
    validFrom: 'Datos del {{date}}',
    downloadedOn: 'Descargados el {{date}}',
    linkFailed: 'No se ha podido abrir el enlace.',
  },
};
