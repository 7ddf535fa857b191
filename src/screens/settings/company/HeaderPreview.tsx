import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import type { Company } from '../../../domain/settings';
import { formatDocumentDate, listCompanyDetails } from '../../../reports/html/companyHeader';
import { logoLimitsPx } from '../../../reports/html/documentStyles';
import { LOAD_REPORT_KIND } from '../../../reports/loadReport/reportMessage';
import { useServices } from '../../../store/AppContext';
import { lightColors as paperColors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

/** The top of a report. It is white in both themes, because it stands for paper. */
export function HeaderPreview({ company }: { company: Company }): ReactElement {
  const { fileStore } = useServices();
  const { isTablet } = useLayout();
  const [date] = useState(() => new Date());
  const [logoAspectRatio, setLogoAspectRatio] = useState(1);
  const maxLogoWidth = isTablet ? logoLimitsPx.width : logoLimitsPx.width / 2;
  const logoWidth = Math.min(maxLogoWidth, logoLimitsPx.height * logoAspectRatio);
  const details = listCompanyDetails(company).join(' · ');
  const isEmpty = company.name === '' && details === '';

  return (
    <Card role="group" aria-label="Report header preview" style={styles.paper}>
      <Row gap="md" style={styles.header}>
        {company.logoFileName ? (
          <Image
            accessibilityLabel="Company logo"
            source={{ uri: fileStore.getUri('images', company.logoFileName) }}
            contentFit="contain"
            onLoad={({ source }) => setLogoAspectRatio(source.width / source.height)}
            style={{ width: logoWidth, height: logoLimitsPx.height }}
          />
        ) : null}
        <Column fills>
          <AppText variant="title" maxScale={1.2} style={isEmpty ? styles.secondary : styles.title}>
            {isEmpty ? 'Your company' : company.name}
          </AppText>
          <AppText variant="secondary" maxScale={1.2} style={styles.secondary}>
            {isEmpty ? 'What you enter below heads every report.' : details}
          </AppText>
        </Column>
        {isTablet && (
          <Column>
            <AppText variant="heading" align="right" maxScale={1.2} style={styles.title}>
              {LOAD_REPORT_KIND}
            </AppText>
            <AppText variant="secondary" align="right" maxScale={1.2} style={styles.secondary}>
              {formatDocumentDate(date)}
            </AppText>
          </Column>
        )}
      </Row>
      <Column aria-hidden gap="sm">
        <View style={[styles.bodyLine, styles.titleLine]} />
        <View style={styles.bodyLine} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: paperColors.card },
  header: {
    paddingBottom: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: paperColors.indicator,
  },
  title: { color: paperColors.title },
  secondary: { color: paperColors.secondaryText },
  bodyLine: {
    width: '70%',
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: paperColors.divider,
  },
  titleLine: { width: '36%', height: 12, backgroundColor: paperColors.cardBorder },
});
