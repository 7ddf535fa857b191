import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import type { ArchivePreview } from '../../storage/archive/inspectArchive';
import { useUnitSystem } from '../../store/AppContext';
import { formatCount } from '../../units/formatCount';
import { formatQuantity } from '../../units/formatQuantity';
import { formatRecordNames } from './archiveText';

interface ImportNoticesProps {
  preview: ArchivePreview;
  shouldRestorePreferences: boolean;
}

/** What will be missing after the import, or will differ from the device that made the file. */
export function ImportNotices({
  preview,
  shouldRestorePreferences,
}: ImportNoticesProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { supplyDeltaMismatch, omittedRecordCount, missingImageCount } = preview;
  const projectsWithoutCity = preview.projects.filter((project) => project.needsCity);

  function describeMismatch(fileDeltaF: number, deviceDeltaF: number): string {
    const fileText = formatQuantity(fileDeltaF, 'temperatureDifference', unitSystem);
    const deviceText = formatQuantity(deviceDeltaF, 'temperatureDifference', unitSystem);
    const effect = shouldRestorePreferences
      ? `Restoring the settings applies ${fileText} to every project here.`
      : 'Change it in Settings to get the same airflows.';
    return `The file uses a supply-air difference of ${fileText}, and this device ${deviceText}. ${effect}`;
  }

  return (
    <>
      {supplyDeltaMismatch && (
        <Notice
          tone={shouldRestorePreferences ? 'info' : 'warning'}
          title={
            shouldRestorePreferences ? 'The supply-air setting changes' : 'Airflows will differ'
          }
          message={describeMismatch(
            supplyDeltaMismatch.fileDeltaF,
            supplyDeltaMismatch.deviceDeltaF,
          )}
        />
      )}
      {projectsWithoutCity.length > 0 && (
        <Notice
          tone="warning"
          title="Pick a city after importing"
          message={`Loads for ${formatRecordNames(projectsWithoutCity)} appear once a city is picked in Setup.`}
        />
      )}
      {omittedRecordCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(omittedRecordCount, 'item')} not in this file`}
          message="Could not be read on the device that made it."
        />
      )}
      {missingImageCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingImageCount, 'photo')} not in this file`}
          message="Everything else imports as usual."
        />
      )}
    </>
  );
}
