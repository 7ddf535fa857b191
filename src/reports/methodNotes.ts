export interface MethodNote {
  title: string;
  paragraphs: readonly string[];
}

/** The short form, for the foot of a report or screen. */
export const METHOD_STATEMENT =
  'Loads follow an abridged residential method based on ACCA Manual J, 8th edition. Loadstead is not approved by ACCA.';

/** The largest error of each total over the published houses, rounded up. */
export const statedErrorsPct = { heating: 3, sensible: 6, latent: 13 };

/** The "Method and limits" text of the app and its reports. It reads the same in IP and SI. */
export const methodNotes: readonly MethodNote[] = [
  {
    title: 'What the loads mean',
    paragraphs: [
      'Heating is the heat that the house loses at the winter design temperature, with no credit for sun, people or appliances. Sensible cooling is the heat that it gains on the summer design day, and latent cooling is the moisture to remove.',
      'A city’s winter design temperature is exceeded in 99% of the hours of a year, and its summer design temperature in 1%. No safety factor is added.',
    ],
  },
  {
    title: 'Walls, ceilings and floors',
    paragraphs: [
      'Each surface loses U-factor × net area × temperature difference. In summer the difference comes from a table that allows for sun, the weight of the construction and the daily temperature swing.',
      'A slab loses heat along its exposed edge. Walls below grade get credit for the soil, and floors over a crawlspace for the crawlspace’s walls.',
    ],
  },
  {
    title: 'Windows and skylights',
    paragraphs: [
      'Glass conducts heat as a wall does, and admits sun according to its direction, the latitude, its SHGC, shades, screens and any overhang. Blinds are taken as lowered with the slats at 45°, and drapes and roller shades as half drawn.',
      'The sun figure is a daily average. When the sunniest hour is more than 30% above the average, the excess is the glass peak. It is added only when the project includes it.',
    ],
  },
  {
    title: 'Air, people and ducts',
    paragraphs: [
      'Air leakage comes from a blower-door result, a tightness class or entered air changes. Ventilation is added, less any heat recovery. People and appliances count for cooling only.',
      'Duct loss is an entered percentage, or an estimate from the location, insulation and sealing of the ducts.',
    ],
  },
  {
    title: 'Rooms and airflow',
    paragraphs: [
      'Rooms add up exactly to the house. Air leakage is shared by outside wall area, and people and appliances by floor area unless a room has its own. Each room’s airflow follows its share of the sensible or heating load. Size a duct for the larger of the two.',
    ],
  },
  {
    title: 'Differences from Manual J',
    paragraphs: [
      'Manual J gives each room its own full glass peak. Here rooms share the peak of the house, so a room with much glass on one side gets a lower load. Its own peak is listed beside it: allow for that in a zoned system.',
      'Screens do not reduce heat conducted through glass, skylights are taken as level, walls are taken as a medium color, and duct loss also applies to ventilation.',
    ],
  },
  {
    title: 'Accuracy and limits',
    paragraphs: [
      `On four worked examples from Manual J, heating is within ${statedErrorsPct.heating}% of the published total and sensible cooling within ${statedErrorsPct.sensible}%. Latent cooling, a much smaller load, is within ${statedErrorsPct.latent}%. A real house depends far more on how well it was measured, above all its air leakage and ducts.`,
      'The method is for houses and apartments of up to three stories, not for commercial buildings, pools or sunrooms. Moisture figures assume ordinary indoor conditions at 50% relative humidity, whatever the indoor temperature. In the tropics, glass that faces the equator can get more sun than the tables show.',
      `${METHOD_STATEMENT} Its Manual J figures come from NREL’s OpenStudio-HPXML, not from the book. Ask the code office whether it accepts this report.`,
    ],
  },
];
