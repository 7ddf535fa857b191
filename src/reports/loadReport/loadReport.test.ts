import fc from 'fast-check';

import { calculableProjectArbitrary } from '../../../test/support/calculableProjectArbitrary';
import { calculateValidProject } from '../../../test/support/calculateValidProject';
import { createCheckHouse } from '../../../test/support/createCheckHouse';
import { createHouse } from '../../../test/support/createHouse';
import { hostileNames, readHtmlTable, readHtmlText } from '../../../test/support/readExports';
import type { Project } from '../../domain/project';
import { emptyCompany } from '../../domain/settings';
import type { UnitSystem } from '../../units/quantityKinds';
import type { DocumentContext } from '../html/document';
import { renderLoadReport } from './loadReport';

function renderReport(
  project: Project,
  unitSystem: UnitSystem = 'IP',
  context?: Partial<DocumentContext>,
) {
  return renderLoadReport(calculateValidProject(project), unitSystem, {
    company: emptyCompany,
    date: new Date(2027, 0, 10),
    layout: { paperSize: 'letter', marginPt: 40 },
    ...context,
  });
}

const readReportText = (project: Project) => readHtmlText(renderReport(project));
const parseFigure = (text: string) => parseFloat(text.replace(/,/g, '').replace('−', '-'));

describe('the first page', () => {
  it('starts with the company, the date, the project, its client and its site', () => {
    const company = { name: 'Maple Air', lines: ['555-0100'], licenseNumber: 'OH 1' };
    expect(readHtmlText(renderReport(createHouse(), 'IP', { company }))).toMatch(
      /^Maple Air 555-0100 · License OH 1 Load calculation January 10, 2027 14 Alder Street Dana Whitfield · 14 Alder Street, Columbus, OH/,
    );
  });

  it('says that a draft is one, and what is missing, before the title', () => {
    expect(readReportText({ ...createHouse(), ducts: undefined })).toMatch(
      /2027 Draft: .* Ducts not entered 14 Alder Street Dana/,
    );
  });

  it('does not call a complete project a draft', () => {
    expect(readReportText(createHouse())).not.toMatch(/\bdraft\b/i);
  });

  it('says when it lists only the largest rooms', () => {
    expect(readReportText(createHouse(40))).toContain('the 12 largest of 40 room loads');
  });

  it('lists the sources of a whole-house load in place of its one row', () => {
    const rows = readHtmlTable(renderReport(createCheckHouse()), 'class="load-bars"');
    // 1.1 × 30 CFM × 60 °F, 1.1 × 30 CFM × 20 °F and 0.68 × 30 CFM × 30 gr/lb.
    expect(rows).toContainEqual(['Ventilation', '1,980', '660', '612']);
  });
});

describe('the facts for plan review', () => {
  it('stand together in one table', () => {
    const project = createCheckHouse({ project: { frontOrientation: 'SE', localConditions: {} } });
    expect(
      Object.fromEntries(readHtmlTable(renderReport(project), 'Facts for plan review')),
    ).toEqual({
      'Winter outdoor temperature': '10°F',
      'Winter indoor temperature': '70°F',
      'Summer outdoor temperature': '89°F',
      'Summer indoor temperature': '75°F',
      'Grains difference': '32.5 gr/lb',
      'Total heat loss': '4,092 Btuh',
      'Sensible heat gain': expect.stringMatching(/^[\d,]+ Btuh$/),
      // (0.68 × 40 CFM × 32.5 gr/lb + 2 × 200) × 1.1
      'Latent heat gain': '1,412 Btuh',
      'Total heat gain': expect.stringMatching(/^[\d,]+ Btuh$/),
      'Front door faces': 'Southeast',
      Bedrooms: '3',
      'Conditioned floor area': '150 ft²',
      Occupants: '2',
      'Eave overhang depth': '2′',
      'Internal shade': 'None',
      Skylights: '0',
    });
  });

  it('count skylights, not skylight types', () => {
    const project = createCheckHouse({
      envelopeType: { category: 'roof' },
      glazingType: { kind: 'skylight' },
      surface: { orientation: 'horizontal' },
      opening: { count: 3 },
    });
    expect(readHtmlTable(renderReport(project), 'Facts for plan review')).toContainEqual([
      'Skylights',
      '3',
    ]);
  });
});

it('explains a negative latent load', () => {
  const project = createCheckHouse({ conditions: { grainsDiff: -40 } });
  expect(readReportText(project)).toContain('Outside air here is drier than inside air');
});

describe('the inputs', () => {
  it('name the weather station and its source', () => {
    expect(readReportText(createHouse())).toContain('Weather station 724280. Source: ASHRAE 2013');
  });

  it('mark a condition that the user entered', () => {
    const project = { ...createHouse(), localConditions: { heatDesignF: 2 } };
    expect(readReportText(project)).toContain(
      'Winter design temperature 2°F Entered by user; the city has 10°F',
    );
  });

  it.each([
    ['an envelope type', { envelopeType: { isAssumed: true } }, 'Frame wall Assumed Wall'],
    ['a window type', { glazingType: { isAssumed: true } }, 'Double pane Assumed Window'],
    ['a surface', { surface: { isAssumed: true } }, 'Frame wall Assumed West'],
  ])('mark %s that is assumed', (_subject, changes, expectedText) => {
    expect(readReportText(createCheckHouse(changes))).toContain(expectedText);
  });

  it.each([
    ['airLeakage', 'Air changes 0.50 ACH Assumed'],
    ['ducts', 'Duct loss 10% Assumed'],
    ['appliances', 'Appliance heat 1,200 Btuh Assumed'],
  ] as const)('mark assumed %s', (input, expectedText) => {
    expect(readReportText(createCheckHouse({ project: { assumedInputs: [input] } }))).toContain(
      expectedText,
    );
  });

  it('mark nothing as assumed in a measured house', () => {
    expect(readReportText(createHouse())).not.toContain('Assumed');
  });

  it('leave out a tightness class that a blower-door result overrides', () => {
    const inputs = readHtmlTable(
      renderReport({ ...createHouse(), blowerDoorCfm50: 1800 }),
      '<h3>Inputs',
    );
    expect(inputs).toContainEqual(['Blower door at 50 Pa', '1,800 CFM']);
    expect(inputs).not.toContainEqual(['Tightness', 'Average']);
  });

  it('list each surface with its openings and net area', () => {
    expect(
      readHtmlTable(renderReport(createCheckHouse()), 'class="room-heading"').slice(1),
    ).toEqual([
      ['Frame wall', 'West', '', '100', '80'],
      ['1 × Double pane', '', '', '', '20'],
    ]);
  });
});

describe.each(['IP', 'SI'] as const)('the line items in %s', (unitSystem) => {
  const readLineItems = (project: Project) =>
    readHtmlTable(renderReport(project, unitSystem), 'room-table line-items').slice(1);

  it('multiply to their results', () => {
    const products = readLineItems(createHouse())
      .flatMap((row) => row.slice(1))
      .filter((cell) => cell.includes('='));
    expect(products.length).toBeGreaterThan(20);
    for (const cell of products) {
      const [factors = '', result = ''] = cell.split(' = ');
      const product = factors
        .split(' × ')
        .reduce(
          (value, factor) => (value * parseFigure(factor)) / (factor.endsWith('%') ? 100 : 1),
          1,
        );
      expect(Math.abs(product - parseFigure(result))).toBeLessThan(1.5);
    }
  });

  it.each(['room', 'block'] as const)('add up to their totals in %s mode', (mode) => {
    const rows = readLineItems({ ...createHouse(), mode });
    const totalIndex = rows.findIndex(([label]) => label === 'Heating and sensible cooling');
    const sumColumn = (items: string[][], columnIndex: number) =>
      items.reduce(
        (sum, row) => sum + parseFigure(row[columnIndex]?.split(' = ').at(-1) || '0'),
        0,
      );
    const items = rows.slice(0, totalIndex);
    const totals = [rows[totalIndex]![1]!, rows[totalIndex]![2]!, rows.at(-1)![2]!];

    expect([
      sumColumn(items, 1),
      sumColumn(items, 2),
      sumColumn(rows.slice(totalIndex + 1, -1), 2),
    ]).toEqual(totals.map(parseFigure));
  });
});

describe('the document', () => {
  it('refers to nothing outside itself', () => {
    const markup = renderReport(createHouse(), 'IP', { logoDataUri: 'data:image/png;base64,AAAA' });
    expect(markup).not.toMatch(/(?:src="|href="|url\()(?!data:)|<script|@import/);
  });

  it('sets the paper size and the margin for Android', () => {
    const markup = renderReport(createHouse(1), 'IP', {
      layout: { paperSize: 'a4', marginPt: 36 },
    });
    expect(markup).toContain('@page { size: a4; margin: 36pt; }');
  });

  it('keeps the project name in the page footer from ending the style element', () => {
    const markup = renderReport({ ...createHouse(1), name: "'; } </style>" });
    expect(markup.match(/<\/style>/g)).toHaveLength(1);
  });

  it('shows no inch-pound unit in SI', () => {
    expect(readHtmlText(renderReport(createHouse(), 'SI'))).not.toMatch(
      /Btuh|CFM|°F|\bft\b|\btons?\b|′/,
    );
  });

  it.each(hostileNames)('keeps %s as text wherever a user can type it', (name) => {
    const project = createCheckHouse({
      project: { name, client: name, siteText: name },
      room: { name },
      envelopeType: { name, constructionNo: name },
      glazingType: { name },
    });
    const markup = renderReport(project, 'IP', {
      company: { name, lines: [name], licenseNumber: name },
    });
    expect(markup).not.toContain('<img');
    expect(readHtmlTable(markup, 'Rooms and airflow</h2>')[1]?.[0]).toBe(name);
  });

  it('shows no missing or infinite figure for any valid project', () => {
    fc.assert(
      fc.property(calculableProjectArbitrary, (project) => {
        expect(readReportText(project)).not.toMatch(/\b(NaN|Infinity|undefined)\b/);
      }),
      { numRuns: 50 },
    );
  });
});

describe('factors from tables', () => {
  it('derive a solar gain from the sun, the SHGC and each shade', () => {
    const [, row] = readHtmlTable(renderReport(createCheckHouse()), '<h2>Solar gain');
    const [sun, ...factors] = row!.slice(1, -1).map(parseFigure);
    // The worked example of docs/method.md.
    const expectedGain = 49.63;
    expect(row!.at(-1)).toBe(String(expectedGain));
    expect(factors.reduce((product, factor) => product * factor, sun!)).toBeCloseTo(
      expectedGain,
      1,
    );
  });

  it('state the cooling group of a type that names none', () => {
    const project = createCheckHouse({ envelopeType: { cltdGroup: undefined } });
    expect(readReportText(project)).toContain('Wall group E');
  });

  it('state the color of a shade that names none', () => {
    const project = createCheckHouse({ glazingType: { intShade: 'blinds' } });
    expect(readReportText(project)).toContain('Inside: Blinds, medium');
  });
});
