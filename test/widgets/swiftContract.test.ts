import { readdirSync, readFileSync } from 'node:fs';

import { NEAREST_TARGET } from '@/stores/widgetStore';
import { APP_GROUP, CONTROL_LINK_KEY } from '@/widgets/appGroup';
import { getCatalogKey, SNAPSHOT_KEY, SNAPSHOT_VERSION } from '@/widgets/snapshotTypes';

import openApi from '../../server/openapi.json';
import { buildTramArrival, GRAN_VIA } from '../builders/tram';
import { setAppState } from '../renderApp';
import { createWidgetServer, readDocument, renderWidgetApp, seedTarget } from './widgetFixtures';

const TARGET_DIRECTORY = 'targets/widget';

function readSource(filePath) {
  return readFileSync(`${TARGET_DIRECTORY}/${filePath}`, 'utf8');
}

/** `{ StructName: { fieldName: 'SwiftType' } }` */
function parseStructs(source) {
  return Object.fromEntries(
    [...source.matchAll(/struct (\w+): Decodable \{([^}]*)\}/g)].map(([, name, body]) => [
      name,
      Object.fromEntries([...body.matchAll(/let (\w+): (\S+)/g)].map(([, field, type]) => [field, type])),
    ]),
  );
}

describe('documents', () => {
  const structs = parseStructs(readSource('Data/Snapshot.swift'));
  const SCALAR_CHECKS = {
    String: (value) => typeof value === 'string',
    Bool: (value) => typeof value === 'boolean',
    Int: Number.isInteger,
    Double: Number.isFinite,
  };

  /** Adds the fields that differ to `result.mismatches`, and the structs reached to `result.structNames`. */
  function decodeValue(type, value, keyPath, result) {
    if (type.endsWith('?')) {
      if (value !== null) decodeValue(type.slice(0, -1), value, keyPath, result);
    } else if (type.startsWith('[') && Array.isArray(value)) {
      value.forEach((element) => decodeValue(type.slice(1, -1), element, `${keyPath}[]`, result));
    } else if (structs[type] && value) {
      result.structNames.add(type);
      for (const [field, fieldType] of Object.entries(structs[type])) {
        decodeValue(fieldType, value[field], `${keyPath}.${field}`, result);
      }
    } else if (!SCALAR_CHECKS[type]?.(value)) {
      result.mismatches.push(`${keyPath} is not ${type}`);
    }
  }

  test('every Swift struct decodes what the app writes', async () => {
    await seedTarget('tram', GRAN_VIA);
    await renderWidgetApp({ server: createWidgetServer({ tramArrivals: [buildTramArrival('08:36')] }) });
    await setAppState('background');

    const result = { mismatches: [], structNames: new Set() };
    decodeValue('WidgetSnapshot', await readDocument(SNAPSHOT_KEY), 'snapshot', result);
    for (const mode of ['tram', 'bus', 'bike']) {
      decodeValue('WidgetCatalog', await readDocument(getCatalogKey(mode)), mode, result);
    }
    expect(result).toEqual({ mismatches: [], structNames: new Set(Object.keys(structs)) });
  });

  test.each([
    ['_shared/AppGroup.swift', `identifier = "${APP_GROUP}"`],
    ['_shared/AppGroup.swift', `snapshotKey = "${SNAPSHOT_KEY}"`],
    ['_shared/AppGroup.swift', `catalogKeyPrefix = "${getCatalogKey('')}"`],
    ['_shared/AppGroup.swift', `controlLinkKey = "${CONTROL_LINK_KEY}"`],
    ['Data/StoredMode.swift', `formatVersion = ${SNAPSHOT_VERSION}\n`],
    ['Data/ItemState.swift', `nearest = "${NEAREST_TARGET}"`],
    ['Data/TransportMode.swift', '"app://\\(rawValue)/\\(itemId)"'],
  ])('%s declares %s', (filePath, declaration) => {
    expect(readSource(filePath)).toContain(declaration);
  });
});

describe('responses', () => {
  const structs = parseStructs(readSource('Data/Responses.swift'));
  const client = readSource('Data/FiguresClient.swift');
  const { schemas } = openApi.components;

  function toSwiftType(schema) {
    if (schema.$ref) {
      const name = schema.$ref.split('/').at(-1);
      return schemas[name].type === 'object' ? name : toSwiftType(schemas[name]);
    }
    if (schema.type === 'array') return `[${toSwiftType(schema.items)}]`;
    if (schema.format === 'date-time') return 'Date';
    return { string: 'String', integer: 'Int', number: 'Double', boolean: 'Bool' }[schema.type];
  }

  test.each(Object.keys(structs))('%s has only required fields of its OpenAPI schema', (name) => {
    const { required, properties } = schemas[name];
    const expectedFields = Object.fromEntries(
      required.map((field) => [field, toSwiftType(properties[field])]),
    );
    expect(expectedFields).toMatchObject(structs[name]);
  });

  const requests = [...client.matchAll(/fetchJson\((\w+)\.self, path: "(.+?)", query: \[(?:"(\w+)")?/g)];

  test.each(requests.map(([, type, path, parameter]) => ({ type, path, parameter })))(
    '$path returns $type',
    ({ type, path, parameter }) => {
      const { responses, parameters = [] } = openApi.paths[path].get;
      expect(toSwiftType(responses[200].content['application/json'].schema)).toBe(type);
      expect([undefined, ...parameters.map(({ name }) => name)]).toContain(parameter);
    },
  );

  test.each([
    ['TramArrival', 'source', 'live'],
    ['BusEstimate', 'source', 'live'],
    ['BikeStation', 'status', 'active'],
  ])('%s.%s can be "%s"', (name, field, value) => {
    expect(client).toMatch(new RegExp(`\\.${field} [!=]= "${value}"`));
    expect(schemas[schemas[name].properties[field].$ref.split('/').at(-1)].enum).toContain(value);
  });
});

test('the string catalog translates exactly the localised literals of the Swift files', () => {
  const literalPattern =
    /(?:LocalizedStringResource(?:\(| = )|String\(localized: |@Parameter\(title: |TypeDisplayRepresentation\(name: )"(.+?)"/g;
  const literals = readdirSync(TARGET_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.swift'))
    .flatMap((filePath) => [...readSource(filePath).matchAll(literalPattern)].map(([, literal]) => literal));
  const translatedKeys = Object.entries(JSON.parse(readSource('Localizable.xcstrings')).strings)
    .filter(([, entry]) => entry.localizations.es.stringUnit.value)
    .map(([key]) => key);
  expect(new Set(translatedKeys)).toEqual(new Set(literals));
});
