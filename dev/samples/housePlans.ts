import type { Project } from '../../src/domain/project';
import type { TypicalHouseAnswers } from '../../src/templates/typicalHouse';
import type { StoryPlan } from './roomPlan';

export interface HousePlan {
  fields: Pick<Project, 'id' | 'name'> & Partial<Project>;
  answers: TypicalHouseAnswers;
  stories: StoryPlan[];
  minutesSinceEdit: number;
  /** Whether the technician has confirmed what the typical house assumed. */
  isConfirmed?: boolean;
  /** Changes made after the survey. */
  finalFields?: Partial<Project>;
}

const MINUTES_PER_DAY = 24 * 60;

const alderStreet: HousePlan = {
  fields: {
    id: 'sample-alder',
    name: '14 Alder Street',
    client: 'Dana Whitfield',
    siteText: '14 Alder Street, Columbus, OH',
    cityId: '724280',
    frontOrientation: 'S',
  },
  answers: { yearBuilt: 1994, foundation: 'slab', storyCount: 1, ductLocation: 'attic130Trunk' },
  minutesSinceEdit: 10,
  finalFields: { tightness: 'average', assumedInputs: ['appliances'] },
  stories: [
    {
      above: 'attic',
      below: 'slab',
      rooms: [
        ['Living room', 24, 18, { bottom: ['large', 'large', 'door'], left: ['picture'] }],
        ['Kitchen', 24, 16, { top: ['medium', 'large', 'door'], left: 'garage' }],
        ['Main bedroom', 24, 16, { top: ['large', 'small'], right: ['large'] }],
        ['Bedroom 2', 12, 18, { bottom: ['large'] }],
        ['Bedroom 3', 12, 18, { bottom: ['large'], right: ['medium'] }],
      ],
    },
  ],
};

const lakeviewCottage: HousePlan = {
  fields: {
    id: 'sample-lakeview',
    name: 'Lakeview cottage',
    client: 'Erik Halvorsen',
    siteText: '220 Shoreline Road, Duluth, MN',
    cityId: '727450',
    frontOrientation: 'SE',
    bedrooms: 2,
  },
  answers: { yearBuilt: 1962, foundation: 'heatedBasement', storyCount: 1, ductLocation: 'inside' },
  minutesSinceEdit: MINUTES_PER_DAY,
  isConfirmed: true,
  stories: [
    {
      above: 'attic',
      below: 'conditioned',
      rooms: [
        ['Living room', 20, 14, { bottom: ['picture', 'door'], left: ['large'] }],
        ['Kitchen', 14, 12, { top: ['medium'], left: ['door'] }],
        ['Bath', 6, 12, { top: ['small'] }],
        ['Main bedroom', 14, 14, { bottom: ['large'], right: ['large'] }],
        ['Bedroom 2', 14, 12, { top: ['medium'], right: ['medium'] }],
      ],
    },
    {
      above: 'conditioned',
      below: 'basementFloor',
      rooms: [
        ['Rec room', 20, 26, { top: [], bottom: [], left: ['small'] }],
        ['Laundry', 14, 26, { top: [], bottom: [], right: ['small'] }],
      ],
    },
  ],
};

const mesaDrive: HousePlan = {
  fields: {
    id: 'sample-mesa',
    name: 'Mesa Drive addition',
    client: 'Lucía Ortega',
    siteText: '87 Mesa Drive, Phoenix, AZ',
    cityId: '722780',
    frontOrientation: 'N',
    mode: 'block',
    bedrooms: 1,
  },
  answers: {
    yearBuilt: 2022,
    foundation: 'slab',
    storyCount: 1,
    ductLocation: 'attic130Trunk',
    floorAreaFt2: 720,
  },
  minutesSinceEdit: 4 * MINUTES_PER_DAY,
  stories: [],
};

/** A draft: its ducts are not answered yet. */
const harborTownhouse: HousePlan = {
  fields: {
    id: 'sample-harbor',
    name: 'Harbor townhouse',
    client: 'Marcus Bell',
    siteText: '5 Harbor Row, Baltimore, MD',
    cityId: '724060',
    frontOrientation: 'E',
    isAttached: true,
  },
  answers: {
    yearBuilt: 1928,
    foundation: 'unheatedBasement',
    storyCount: 2,
    ductLocation: 'closedCrawlspace',
  },
  minutesSinceEdit: 6 * MINUTES_PER_DAY,
  finalFields: { ducts: undefined, assumedInputs: ['airLeakage', 'appliances'] },
  stories: [
    {
      above: 'conditioned',
      below: 'sealedCrawlspace',
      rooms: [
        ['Living room', 18, 16, { bottom: ['large', 'large', 'door'] }],
        ['Dining room', 18, 12, {}],
        ['Kitchen', 18, 12, { top: ['large', 'medium', 'door'] }],
      ],
    },
    {
      above: 'roof',
      below: 'conditioned',
      rooms: [
        ['Main bedroom', 18, 15, { bottom: ['large', 'large', 'large'] }],
        ['Bath', 9, 11, {}],
        ['Hall', 9, 11, {}],
        ['Bedroom 2', 9, 14, { top: ['large'] }],
        ['Bedroom 3', 9, 14, { top: ['large'] }],
      ],
    },
  ],
};

const birchLane: HousePlan = {
  fields: {
    id: 'sample-birch',
    name: 'Birch Lane retrofit',
    client: 'Amélie Tremblay',
    siteText: '31 Birch Lane, Ottawa, ON',
    cityId: '716280',
    frontOrientation: 'W',
    blowerDoorAch50: 5.2,
  },
  answers: { yearBuilt: 1985, foundation: 'heatedBasement', storyCount: 2, ductLocation: 'inside' },
  minutesSinceEdit: 23 * MINUTES_PER_DAY,
  isConfirmed: true,
  stories: [
    {
      above: 'conditioned',
      below: 'conditioned',
      rooms: [
        ['Living room', 20, 15, { bottom: ['picture'], left: ['large'] }],
        ['Entry', 14, 15, { bottom: ['door', 'small'], right: 'garage' }],
        ['Dining room', 16, 13, { top: ['picture'], left: ['large'] }],
        ['Kitchen', 18, 13, { top: ['medium', 'door'], right: ['medium'] }],
      ],
    },
    {
      above: 'attic',
      below: 'conditioned',
      rooms: [
        ['Main bedroom', 20, 15, { bottom: ['large', 'large'], left: ['medium'] }],
        ['Bedroom 2', 14, 15, { bottom: ['large'], right: [] }],
        ['Bedroom 3', 13, 13, { top: ['large'], left: [] }],
        ['Bath', 9, 13, { top: ['small'] }],
        ['Office', 12, 13, { top: ['large'], right: ['medium'] }],
      ],
    },
    {
      above: 'conditioned',
      below: 'basementFloor',
      rooms: [
        ['Rec room', 22, 28, { top: ['small'], bottom: [], left: ['small'] }],
        ['Laundry', 12, 28, { top: ['small'], bottom: [], right: [] }],
      ],
    },
  ],
};

const cypressCourt: HousePlan = {
  fields: {
    id: 'sample-cypress',
    name: 'Cypress Court',
    client: 'Priya Raman',
    siteText: '902 Cypress Court, Houston, TX',
    cityId: '722430',
    frontOrientation: 'N',
    bedrooms: 4,
    ventCfm: 60,
  },
  answers: { yearBuilt: 2006, foundation: 'slab', storyCount: 1, ductLocation: 'attic130Trunk' },
  minutesSinceEdit: 29 * MINUTES_PER_DAY,
  isConfirmed: true,
  stories: [
    {
      above: 'attic',
      below: 'slab',
      rooms: [
        ['Entry', 8, 14, { bottom: ['door', 'small'] }],
        ['Dining room', 14, 14, { bottom: ['large', 'large'] }],
        ['Office', 12, 14, { bottom: ['large', 'large'], left: ['medium'] }],
        ['Family room', 22, 20, { top: ['picture', 'picture', 'door'] }],
        ['Kitchen', 16, 20, { top: ['large', 'medium'] }],
        ['Laundry', 10, 8, { left: 'garage' }],
        ['Main bedroom', 16, 18, { top: ['large', 'large'], left: ['large'] }],
        ['Main bath', 12, 12, { left: ['medium'] }],
        ['Bedroom 2', 14, 14, { bottom: ['large'], right: ['large'] }],
        ['Bedroom 3', 12, 13, { right: ['large'] }],
        ['Bath', 12, 7, { right: ['small'] }],
        ['Bedroom 4', 12, 14, { top: ['large'], right: ['medium'] }],
      ],
    },
  ],
};

export const housePlans = [
  alderStreet,
  lakeviewCottage,
  mesaDrive,
  harborTownhouse,
  birchLane,
  cypressCourt,
];
