import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { bindField } from '../../components/fields/editor';
import { TextField } from '../../components/fields/TextField';
import { useDraftEditor } from '../../components/fields/useDraftEditor';
import { Grid } from '../../components/Grid';
import { PageFooter } from '../../components/PageFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { companySchema } from '../../domain/settings';
import { useAppStores, useCompany, useServices, useShowToast } from '../../store/AppContext';
import { addBlankContactLines, trimCompany } from './company/companyDraft';
import { ContactLineFields } from './company/ContactLineFields';
import { HeaderPreview } from './company/HeaderPreview';
import { LogoField } from './company/LogoField';
import { useLogoFiles } from './company/useLogoFiles';

const SAVE_FAILURE_MESSAGE =
  'The profile could not be saved. What you entered is still here, so try again.';

export function CompanyScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { errorReporter } = useServices();
  const { preferencesStore } = useAppStores();
  const showToast = useShowToast();
  const storedCompany = useCompany();
  const editor = useDraftEditor(companySchema, () => addBlankContactLines(storedCompany));
  const guard = useUnsavedChangesGuard(editor.isDirty);
  const logoFiles = useLogoFiles(storedCompany.logoFileName);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  async function saveProfile(): Promise<void> {
    const company = editor.submit();
    if (!company) return;
    setSaveStatus('saving');
    try {
      await preferencesStore.getState().saveCompany(trimCompany(company));
    } catch (error) {
      errorReporter.captureException(error);
      setSaveStatus('failed');
      return;
    }
    logoFiles.deleteAllExcept(company.logoFileName);
    showToast({ message: 'Company profile saved' });
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <Column fills>
      <ScreenHeader title="Company profile" onBack={navigation.goBack} />
      <ScrollPage isForm fields={editor.fields}>
        <Section title="Report header">
          <HeaderPreview company={trimCompany(editor.value)} />
        </Section>
        <Section title="Company">
          <Card>
            <Grid minItemWidth={240} gap="lg">
              <TextField
                label="Company name"
                autoCapitalize="words"
                {...bindField(editor, 'name')}
              />
              <TextField
                label="License number"
                placeholder="Optional"
                autoCapitalize="characters"
                {...bindField(editor, 'licenseNumber')}
              />
            </Grid>
            <LogoField
              fileName={editor.value.logoFileName}
              onStore={logoFiles.storeLogo}
              onChange={(logoFileName) => editor.edit((company) => ({ ...company, logoFileName }))}
            />
          </Card>
        </Section>
        <Section title="Contact">
          <ContactLineFields editor={editor} />
        </Section>
      </ScrollPage>
      <PageFooter error={saveStatus === 'failed' ? SAVE_FAILURE_MESSAGE : undefined}>
        <Button label="Cancel" onPress={navigation.goBack} />
        <Button
          label="Save"
          variant="primary"
          isBusy={saveStatus === 'saving'}
          onPress={() => void saveProfile()}
        />
      </PageFooter>
      {guard.dialog}
    </Column>
  );
}
