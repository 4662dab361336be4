import { parse } from 'protobufjs';

/** The subset of the OSM PBF format that a street file needs. */
const { root: schema } = parse(`
  syntax = "proto2";
  message BlobHeader { required string type = 1; required int32 datasize = 3; }
  message Blob { optional bytes raw = 1; }
  message HeaderBlock { repeated string required_features = 4; }
  message PrimitiveBlock { required StringTable stringtable = 1; repeated PrimitiveGroup primitivegroup = 2; }
  message StringTable { repeated string s = 1; }
  message PrimitiveGroup { optional DenseNodes dense = 2; repeated Way ways = 3; }
  message DenseNodes {
    repeated sint64 id = 1 [packed = true];
    repeated sint64 lat = 8 [packed = true];
    repeated sint64 lon = 9 [packed = true];
  }
  message Way {
    required int64 id = 1;
    repeated uint32 keys = 2 [packed = true];
    repeated uint32 vals = 3 [packed = true];
    repeated sint64 refs = 8 [packed = true];
  }
`);

/** Coordinates are in the format's default unit of 1e-7 degrees. Blocks measure about 90 by 85 m. */
const SAMPLE_GRID = {
  south: 416_100_000,
  west: -9_450_000,
  latStep: 8000,
  lonStep: 10_000,
  rowCount: 110,
  columnCount: 120,
};

function encodeMessage(typeName: string, message: object): Uint8Array {
  return schema.lookupType(typeName).encode(message).finish();
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage('Blob', { raw: content });
  const header = encodeMessage('BlobHeader', { type, datasize: blob.length });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Builds an .osm.pbf file with a connected grid of residential streets. The default covers the sample. */
export function buildStreetGrid(grid = SAMPLE_GRID): Buffer {
  const rows = createRange(grid.rowCount);
  const columns = createRange(grid.columnCount);
  const getNodeId = (row: number, column: number): number => row * grid.columnCount + column + 1;

  const eastWestStreets = rows.map((row) => columns.map((column) => getNodeId(row, column)));
  const northSouthStreets = columns.map((column) => rows.map((row) => getNodeId(row, column)));
  const dense = {
    id: encodeDeltas(eastWestStreets.flat()),
    lat: encodeDeltas(rows.flatMap((row) => columns.map(() => grid.south + row * grid.latStep))),
    lon: encodeDeltas(rows.flatMap(() => columns.map((column) => grid.west + column * grid.lonStep))),
  };
  const ways = [...eastWestStreets, ...northSouthStreets].map((nodeIds, index) => ({
    id: index + 1,
    keys: [1],
    vals: [2],
    refs: encodeDeltas(nodeIds),
  }));

  const header = encodeMessage('HeaderBlock', { requiredFeatures: ['OsmSchema-V0.6', 'DenseNodes'] });
  const data = encodeMessage('PrimitiveBlock', {
    stringtable: { s: ['', 'highway', 'residential'] },
    primitivegroup: [{ dense }, { ways }],
  });
  return Buffer.concat([encodeFileBlock('OSMHeader', header), encodeFileBlock('OSMData', data)]);
}
