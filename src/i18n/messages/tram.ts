export const en = {
  line: 'Line 1',
  stopCount: '{{count}} stops',
  changeStop: 'Change stop',
  fromPlatform: 'From {{platform}}',
  nearest: 'Nearest',
  notice: { title: 'Service notice', dismiss: 'Dismiss the notice' },
  track: {
    title: 'Next {{count}} minutes',
    empty: 'no trams',
  },
  pin: {
    toggle: 'Always use here',
    title: 'Always use {{stop}} here',
    message:
      'Cierzo will open on this stop whenever you are within {{radius}} m of here. What is this place?',
    messageWithoutLocation:
      'Cierzo will open on this stop whenever you are within {{radius}} m of it. What is this place?',
    added: '{{stop}} is pinned',
    removed: '{{stop}} is no longer pinned',
  },
};

export const es: typeof en = {
  line: 'Línea 1',
  stopCount: '{{count}} paradas',
  changeStop: 'Cambiar parada',
  fromPlatform: 'Desde {{platform}}',
  nearest: 'La más cercana',
  notice: { title: 'Aviso del servicio', dismiss: 'Cerrar el aviso' },
  track: {
    title: 'Próximos {{count}} minutos',
    empty: 'ningún tranvía',
  },
  pin: {
    toggle: 'Siempre aquí',
    title: 'Usar siempre {{stop}} aquí',
    message:
      'Cierzo se abrirá en esta parada cuando estés a menos de {{radius}} m de aquí. ¿Qué sitio es este?',
    messageWithoutLocation:
      'Cierzo se abrirá en esta parada cuando estés a menos de {{radius}} m de ella. ¿Qué sitio es este?',
    added: 'Has fijado {{stop}}',
    removed: '{{stop}} ya no está fijada',
  },
};
