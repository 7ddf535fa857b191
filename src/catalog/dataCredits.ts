export interface DataCredit {
  title: string;
  text: string;
}

export const CONSTRUCTION_NUMBERS_NOTICE =
  'Construction numbers are Loadstead’s own. They are not ACCA Manual J table numbers.';

export const weatherCredit: DataCredit = {
  title: 'Design weather',
  text: 'ASHRAE 2013 climatic design data, as distributed with EnergyPlus. Station names and climate zones are from Climate.OneBuilding.Org.',
};

export const dataCredits: readonly DataCredit[] = [
  weatherCredit,
  {
    title: 'Place names',
    text: 'GeoNames (geonames.org), under the Creative Commons Attribution 4.0 license, matched to weather stations.',
  },
  {
    title: 'Constructions',
    text: `Figures from NREL, the California Energy Commission, the US Department of Energy, the Washington State energy code and RWTH Aachen University. Some originate with ACCA and ASHRAE. ${CONSTRUCTION_NUMBERS_NOTICE}`,
  },
  {
    title: 'Typical houses',
    text: 'US housing figures from NREL’s ResStock, the International Energy Conservation Code, and the RESNET and ENERGY STAR reference homes.',
  },
  {
    title: 'Load tables',
    text: 'From NREL’s OpenStudio-HPXML. Many of the figures originate with ACCA Manual J and Manual S. Loadstead is not ACCA-approved software.',
  },
];

/** Returns the paragraphs of the EnergyPlus license, which must ship with the weather figures. */
export function getWeatherLicenseParagraphs(): string[] {
  return require('../../assets/data/weather-license.json').paragraphs;
}
