export const en = {
  title: 'Widgets',
  descriptions: {
    tram: 'The next trams at your stop.',
    bus: 'The next buses at your pole.',
    bike: 'Bikes and free docks at your station.',
  },
  notSetUp: 'Open Cierzo to set up',
  noTarget: {
    tram: 'Choose a stop in Cierzo',
    bus: 'Choose a pole in Cierzo',
    bike: 'Choose a station in Cierzo',
  },
  outOfService: 'Out of service',
  outOfDate: 'Refresh for current data',
  refresh: 'Refresh',
  asOf: 'as of {{time}}',
  datedMinutes: '{{minutes}} min at {{time}}',
  bikes_one: 'bike',
  bikes_other: 'bikes',
  docks_one: 'dock',
  docks_other: 'docks',
  settings: {
    defaults: 'What your widgets show',
    placed: 'On your home screen',
    widgetName: { tram: 'Tram widget', bus: 'Bus widget', bike: 'Bike widget' },
    followsDefault: '{{name}} (default)',
    unavailableTarget: '{{name}} · no longer available',
    howTo: 'How to add one',
    ios: {
      defaultsHint:
        'Widgets and controls follow these choices. To give one its own stop, touch and hold it and tap Edit Widget.',
      homeScreen: {
        title: 'Home Screen',
        steps: 'Touch and hold an empty area, tap Edit, then Add Widget, and find Cierzo.',
      },
      lockScreen: {
        title: 'Lock Screen',
        steps: 'Touch and hold the Lock Screen, tap Customise, then Add Widgets.',
      },
      controls: {
        title: 'Control Centre',
        steps: 'On iOS 18 or later, open Control Centre, tap +, then Add a Control.',
      },
    },
    android: {
      defaultsHint:
        'Widgets follow these choices unless you give one its own. “Nearest” is the one closest to where you last opened Cierzo.',
      homeScreen: {
        title: 'Home screen',
        steps: 'Touch and hold an empty area, tap Widgets, and find Cierzo. Stretch it to see more.',
      },
      lockScreen: {
        title: 'Lock screen',
        steps: 'If your phone has lock screen widgets, touch and hold one of them to add Cierzo.',
      },
    },
  },
  picker: {
    subtitle: 'Choose what it shows',
    useDefault: 'Default',
    nearestHint: 'Changes as you move around the city',
    search: { tram: 'Stop name', bus: 'Pole or street', bike: 'Name or number' },
    searchHint: 'Check the spelling, or type fewer words.',
    number: { bus: 'Pole {{number}}', bike: 'Station {{number}}' },
    selected: 'selected',
    listUnavailable: 'The list has not been downloaded yet. Check your connection and try again.',
  },
};

export const es: typeof en = {
  title: 'Widgets',
  descriptions: {
    tram: 'Los próximos tranvías en tu parada.',
    bus: 'Los próximos autobuses en tu poste.',
    bike: 'Bicis y anclajes libres en tu estación.',
  },
  notSetUp: 'Abre Cierzo para empezar',
  noTarget: {
    tram: 'Elige una parada en Cierzo',
    bus: 'Elige un poste en Cierzo',
    bike: 'Elige una estación en Cierzo',
  },
  outOfService: 'Fuera de servicio',
  outOfDate: 'Actualiza para ver los datos',
  refresh: 'Actualizar',
  asOf: 'datos: {{time}}',
  datedMinutes: '{{minutes}} min a las {{time}}',
  bikes_one: 'bici',
  bikes_other: 'bicis',
  docks_one: 'anclaje',
  docks_other: 'anclajes',
  settings: {
    defaults: 'Qué muestran tus widgets',
    placed: 'En tu pantalla de inicio',
    widgetName: { tram: 'Widget del tranvía', bus: 'Widget del bus', bike: 'Widget de Bizi' },
    followsDefault: '{{name}} (por defecto)',
    unavailableTarget: '{{name}} · ya no está disponible',
    howTo: 'Cómo añadir uno',
    ios: {
      defaultsHint:
        'Los widgets y los controles muestran lo que elijas aquí. Para que uno tenga su propia parada, mantenlo pulsado y toca Editar widget.',
      homeScreen: {
        title: 'Pantalla de inicio',
        steps: 'Mantén pulsada una zona vacía, toca Editar, luego Añadir widget, y busca Cierzo.',
      },
      lockScreen: {
        title: 'Pantalla de bloqueo',
        steps: 'Mantén pulsada la pantalla de bloqueo, toca Personalizar y luego Añadir widgets.',
      },
      controls: {
        title: 'Centro de control',
        steps: 'En iOS 18 o posterior, abre el centro de control, toca + y luego Añadir un control.',
      },
    },
    android: {
      defaultsHint:
        'Los widgets muestran lo que elijas aquí, salvo los que cambies uno a uno. Lo más cercano se calcula desde donde abriste Cierzo por última vez.',
      homeScreen: {
        title: 'Pantalla de inicio',
        steps: 'Mantén pulsada una zona vacía, toca Widgets y busca Cierzo. Ensánchalo para ver más.',
      },
      lockScreen: {
        title: 'Pantalla de bloqueo',
        steps: 'Si tu móvil tiene widgets en la pantalla de bloqueo, mantén pulsado uno para añadir Cierzo.',
      },
    },
  },
  picker: {
    subtitle: 'Elige qué muestra',
    useDefault: 'Por defecto',
    nearestHint: 'Cambia según te mueves por la ciudad',
    search: {
      tram: 'Nombre de parada',
      bus: 'Poste o calle',
      bike: 'Nombre o número',
    },
    searchHint: 'Revisa lo que has escrito o prueba con menos palabras.',
    number: { bus: 'Poste {{number}}', bike: 'Estación {{number}}' },
    selected: 'seleccionado',
    listUnavailable: 'La lista aún no se ha descargado. Comprueba tu conexión y vuelve a intentarlo.',
  },
};
