export const en = {
  rider: 'Your location',
  recenter: 'Centre on my location',
  recenterCity: 'Centre on Zaragoza',
  zoomIn: 'Zoom in',
  openRoute: 'Open the route on the map',
  busTitle: 'Bus map',
  allLines: 'All lines',
  line: 'Line {{code}}, {{name}}',
  pole: 'Pole {{number}}, {{street}}',
  poleCount: '{{count}} poles',
};

export const es: typeof en = {
  rider: 'Tu ubicación',
  recenter: 'Centrar en mi ubicación',
  recenterCity: 'Centrar en Zaragoza',
  zoomIn: 'Acercar',
  openRoute: 'Abrir el recorrido en el mapa',
  busTitle: 'Mapa del bus',
  allLines: 'Todas las líneas',
  line: 'Línea {{code}}, {{name}}',
  pole: 'Poste {{number}}, {{street}}',
  poleCount: '{{count}} postes',
};
