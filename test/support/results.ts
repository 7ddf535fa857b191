import { screen } from '@testing-library/react-native';

import type { Project } from '../../src/domain/project';
import { openProject, openSection, pressControl, renderApp } from './renderApp';

type ResultsTab = 'Summary' | 'Breakdown' | 'Charts' | 'Rooms';

/** Launches the app with `project` stored, and opens a tab of its Results. */
export async function renderResults(
  project: Project,
  tab: ResultsTab,
  options?: Parameters<typeof renderApp>[0],
) {
  const services = await renderApp({ ...options, projects: [project] });
  await openResults(project.name, tab);
  return services;
}

/** From the Projects tab. */
export async function openResults(projectName: string, tab: ResultsTab) {
  await openProject(projectName);
  await openSection('Results');
  await pressControl(tab);
}

/** Parses the last number of a text such as "Windows, heating: −1,200 Btuh". */
export function parseLastNumber(text: string) {
  const number = text.match(/−?\d[\d,]*(?=\D*$)/)?.[0];
  if (number === undefined) throw new Error(`text must contain a number, received ${text}`);
  return Number(number.replace('−', '-').replace(/,/g, ''));
}

/** Returns the number that the element with a matching label announces. */
export function readFigure(label: RegExp) {
  const { props } = screen.getByLabelText(label);
  return parseLastNumber(props.accessibilityLabel ?? props['aria-label']);
}
