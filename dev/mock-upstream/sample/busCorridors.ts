export type StopRow = [name: string, lat: number, lon: number];

/** Invented stops along real streets. Each stop has a pole on either side of its street. */
export const BUS_CORRIDORS = {
  madrid: [
    ['Av. de Madrid / Vía Hispanidad', 41.65, -0.918],
    ['Av. de Madrid N.º 183', 41.6514, -0.912],
    ['Av. de Madrid N.º 101', 41.653, -0.906],
    ['Av. de Madrid / Aljafería', 41.6549, -0.899],
  ],
  condeAranda: [
    ['Plaza del Portillo', 41.6559, -0.8935],
    ['Conde de Aranda N.º 90', 41.6551, -0.89],
    ['Conde de Aranda N.º 12', 41.6541, -0.886],
  ],
  coso: [
    ['Coso N.º 35', 41.6532, -0.8826],
    ['Coso N.º 80', 41.6517, -0.8789],
    ['Coso N.º 126', 41.6509, -0.8764],
    ['Plaza San Miguel', 41.6492, -0.8757],
  ],
  miguelServet: [
    ['Miguel Servet N.º 13', 41.6467, -0.8731],
    ['Miguel Servet N.º 57', 41.6443, -0.8697],
    ['Miguel Servet / Pabellón Príncipe Felipe', 41.641, -0.865],
    ['Facultad de Veterinaria', 41.6365, -0.8595],
  ],
  lasFuentes: [
    ['Compromiso de Caspe N.º 18', 41.6458, -0.868],
    ['Compromiso de Caspe N.º 70', 41.6453, -0.8635],
    ['Compromiso de Caspe N.º 109', 41.6449, -0.859],
  ],
  torrero: [
    ['Fray Julián Garcés N.º 50', 41.6265, -0.886],
    ['Av. de América N.º 21', 41.631, -0.885],
    ['Paseo de Cuéllar / Parque Pignatelli', 41.6362, -0.8862],
    ['Paseo de Sagasta N.º 50', 41.641, -0.8868],
    ['Paseo de Sagasta N.º 12', 41.6452, -0.8858],
    ['Paseo de la Independencia N.º 24', 41.6497, -0.8833],
  ],
  sanJose: [
    ['Av. de San José N.º 7', 41.6437, -0.8735],
    ['Av. de San José N.º 89', 41.6385, -0.8775],
    ['Av. de San José N.º 171', 41.6345, -0.88],
  ],
  donJaime: [
    ['Don Jaime I / Plaza de la Seo', 41.6547, -0.8768],
    ['Sobrarbe / Puente de Piedra', 41.6588, -0.8745],
  ],
  cataluna: [
    ['Av. de Cataluña N.º 20', 41.659, -0.867],
    ['Av. de Cataluña N.º 110', 41.6625, -0.859],
    ['Av. de Cataluña N.º 240', 41.666, -0.85],
  ],
  picarral: [
    ['San Juan de la Peña N.º 5', 41.664, -0.8735],
    ['San Juan de la Peña N.º 105', 41.6695, -0.8715],
    ['San Juan de la Peña N.º 181', 41.675, -0.8695],
    ['Av. de la Academia General Militar N.º 14', 41.681, -0.868],
  ],
  valencia: [
    ['Duquesa Villahermosa N.º 44', 41.644, -0.904],
    ['Av. de Valencia N.º 41', 41.6463, -0.8975],
    ['Hernán Cortés N.º 9', 41.6485, -0.89],
    ['Puerta del Carmen', 41.6498, -0.8868],
  ],
  ribera: [
    ['Estación Delicias', 41.659, -0.909],
    ['Av. de la Almozara N.º 30', 41.6612, -0.9],
    ['Plaza de Europa', 41.661, -0.8905],
    ['Echegaray y Caballero / Basílica del Pilar', 41.6575, -0.8785],
    ['Echegaray y Caballero / Puente de la Unión', 41.6515, -0.866],
  ],
  goya: [
    ['Camino de las Torres N.º 42', 41.642, -0.879],
    ['Av. de Goya N.º 15', 41.6428, -0.889],
    ['Av. de Goya N.º 83', 41.6465, -0.8945],
    ['Anselmo Clavé N.º 45', 41.652, -0.896],
  ],
  // Only night lines serve these two. The first has the pole nearest to the default position.
  sanMiguel: [
    ['San Miguel N.º 30', 41.6503, -0.8795],
    ['San Vicente de Paúl N.º 8', 41.6522, -0.8752],
  ],
  santaIsabel: [
    ['Av. de Santa Isabel N.º 10', 41.67, -0.84],
    ['Av. de los Estudiantes N.º 33', 41.672, -0.833],
  ],
} satisfies Record<string, StopRow[]>;
