import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../components/useStackNavigation';
import fontLicense from '../../../assets/data/font-license.json';
import iconLicense from '../../../assets/data/icon-license.json';
import {
  dataCredits,
  getWeatherLicenseParagraphs,
  type DataCredit,
} from '../../catalog/dataCredits';

const designCredits: readonly DataCredit[] = [
  {
    title: 'Inter typeface',
    text: 'By the Inter Project Authors, under the SIL Open Font License 1.1.',
  },
  {
    title: 'Material Design Icons',
    text: 'By Pictogrammers, under the Apache License 2.0.',
  },
];

const creditGroups = [
  { heading: 'Data', credits: dataCredits },
  { heading: 'Type and icons', credits: designCredits },
];

/** The licenses whose full text must ship with the app. */
function listLicenses(): { title: string; paragraphs: string[] }[] {
  return [
    { title: 'Weather data license', paragraphs: getWeatherLicenseParagraphs() },
    { title: 'Inter license', paragraphs: fontLicense.paragraphs },
    { title: 'Material Design Icons license', paragraphs: iconLicense.paragraphs },
  ];
}

export function CreditsScreen(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Column fills>
      <ScreenHeader title="Data credits" onBack={navigation.goBack} />
      <ScrollPage isForm>
        {creditGroups.map(({ heading, credits }) => (
          <Section key={heading} title={heading}>
            <RowGroup>
              {credits.map(({ title, text }) => (
                <ListRow key={title} title={title} subtitle={text} />
              ))}
            </RowGroup>
          </Section>
        ))}
        {listLicenses().map(({ title, paragraphs }) => (
          <Section key={title} title={title}>
            <Card>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} variant="secondary">
                  {paragraph}
                </AppText>
              ))}
            </Card>
          </Section>
        ))}
      </ScrollPage>
    </Column>
  );
}
