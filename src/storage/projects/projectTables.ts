import type { RecordTable } from '../database/recordRows';

export const projectTable: RecordTable = {
  name: 'projects',
  primaryKey: ['id'],
  columnFields: [
    'id',
    'name',
    'client',
    'siteText',
    'cityId',
    'indoorHeatF',
    'indoorCoolF',
    'mode',
    'people',
    'bedrooms',
    'applianceBtuh',
    'ventCfm',
    'infiltrationAch',
    'ductLossPct',
    'createdAt',
    'updatedAt',
  ],
  childFields: ['envelopeTypes', 'glazingTypes', 'rooms'],
};

/** Record ids are unique only within their project. */
const primaryKey = ['projectId', 'id'];

export const envelopeTypeTable: RecordTable = {
  name: 'envelopeTypes',
  primaryKey,
  columnFields: ['id', 'name', 'category', 'constructionNo', 'uFactor'],
  childFields: [],
};

export const glazingTypeTable: RecordTable = {
  name: 'glazingTypes',
  primaryKey,
  columnFields: [
    'id',
    'kind',
    'name',
    'constructionNo',
    'uFactor',
    'shgc',
    'intShade',
    'extShade',
    'overhangDepthFt',
    'overhangHeightFt',
  ],
  childFields: [],
};

export const roomTable: RecordTable = {
  name: 'rooms',
  primaryKey,
  columnFields: ['id', 'name', 'floorAreaFt2', 'ceilingHeightFt'],
  childFields: ['surfaces'],
};

export const surfaceTable: RecordTable = {
  name: 'surfaces',
  primaryKey,
  columnFields: ['id', 'envelopeTypeId', 'orientation', 'grossAreaFt2'],
  childFields: ['openings'],
};

export const openingTable: RecordTable = {
  name: 'openings',
  primaryKey,
  columnFields: ['id', 'typeId', 'areaFt2', 'count'],
  childFields: [],
};
