export const en = {
  title: 'Open it and know if you make it',
  example: 'Example',
  privacy:
    'With your location, Cierzo opens on your nearest stop. Your exact position stays on your phone. No account, no ads, no tracking.',
  useLocation: 'Use my location',
  chooseManually: 'Choose stops myself',
};

export const es: typeof en = {
  title: 'Ábrela y sabrás si llegas',
  example: 'Ejemplo',
  privacy:
    'Con tu ubicación, Cierzo se abre en tu parada más cercana. Tu posición exacta no sale del móvil. Sin cuenta, sin anuncios y sin rastreo.',
  useLocation: 'Usar mi ubicación',
  chooseManually: 'Prefiero elegir las paradas',
};
