export const en = {
  open: 'Search',
  placeholder: { bus: 'Pole number or street', bike: 'Station name or number' },
  clear: 'Clear search',
  nearby: 'Nearby',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  noResults: 'Nothing matches “{{query}}”',
  intro: { bus: 'Find a pole', bike: 'Find a station' },
  hint: {
    bus: 'Type the number shown on the pole, or part of the street name.',
    bike: 'Type the number on the station’s post, or part of its name.',
  },
};

export const es: typeof en = {
  open: 'Buscar',
  placeholder: { bus: 'Número de poste o calle', bike: 'Nombre o número de estación' },
  clear: 'Borrar la búsqueda',
  nearby: 'Cerca de ti',
  resultCount_one: '{{count}} resultado',
  resultCount_other: '{{count}} resultados',
  noResults: 'No hay resultados para «{{query}}»',
  intro: { bus: 'Busca tu poste', bike: 'Busca tu estación' },
  hint: {
    bus: 'Escribe el número que aparece en la parada o parte del nombre de la calle.',
    bike: 'Escribe el número de la estación o parte de su nombre.',
  },
};
