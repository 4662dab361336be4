import type { BUS_CORRIDORS } from './busCorridors';

type CorridorName = keyof typeof BUS_CORRIDORS;

/** A corridor in its listed order, or in reverse with a leading minus sign. */
export type Leg = CorridorName | `-${CorridorName}`;

export interface SampleBusLine {
  code: string;
  color: string;
  /** By `direction_id`. A line with one headsign is a loop. */
  headsigns: [string] | [string, string];
  /** Direction 0. Direction 1 is its reverse. */
  legs: Leg[];
}

// prettier-ignore
export const BUS_LINES: SampleBusLine[] = [
  { code: '22', color: '008A92', headsigns: ['Las Fuentes', 'Bombarda'], legs: ['madrid', 'condeAranda', 'coso', 'lasFuentes'] },
  { code: '29', color: 'F5C100', headsigns: ['San Gregorio', 'San José'], legs: ['-sanJose', '-coso', 'donJaime', 'picarral'] },
  { code: '30', color: '5B8F22', headsigns: ['Las Fuentes'], legs: ['coso', 'lasFuentes', '-lasFuentes', '-coso'] },
  { code: '33', color: 'E9A7C6', headsigns: ['Venecia', 'Delicias'], legs: ['madrid', 'condeAranda', '-torrero'] },
  { code: '35', color: '1F4E9E', headsigns: ['Parque Goya', 'Seminario'], legs: ['valencia', 'donJaime', 'picarral'] },
  { code: '38', color: 'C8102E', headsigns: ['Bajo Aragón', 'Valdefierro'], legs: ['valencia', 'coso', 'miguelServet'] },
  { code: '39', color: '7A4A21', headsigns: ['Vadorrey', 'Pinares de Venecia'], legs: ['torrero', 'donJaime', 'cataluna'] },
  { code: 'Ci1', color: 'ED6B17', headsigns: ['Camino de las Torres', 'Estación Delicias'], legs: ['ribera', 'goya'] },
  { code: 'Ci3', color: '91007E', headsigns: ['Plaza Europa'], legs: ['valencia', 'coso', 'sanJose', 'goya'] },
  { code: 'N1', color: '90CA46', headsigns: ['San Miguel - La Jota - Santa Isabel'], legs: ['sanMiguel', 'donJaime', 'cataluna', 'santaIsabel', '-cataluna', '-donJaime'] },
  { code: 'N2', color: '14213D', headsigns: ['Plaza San Miguel', 'Delicias'], legs: ['madrid', 'condeAranda', 'coso'] },
];
