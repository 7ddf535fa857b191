import { BackHandler, Dimensions } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** On a phone, touching a control leaves the text input focused. A browser moves the focus. */
function keepInputFocusOnPress(): void {
  document.addEventListener('mousedown', (event) => {
    const target = event.target as HTMLElement;
    const isControl = target.closest('button, [tabindex], [role="toolbar"]') !== null;
    if (isControl && !target.matches('input, textarea')) event.preventDefault();
  });
}

/** Escape stands in for Android's back button. */
function mapEscapeToBackButton(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  window.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key !== 'Escape') return;
      [...listeners]
        .reverse()
        .some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
    },
    { capture: true },
  );
}

/** `?fontScale=2` stands in for the system's text size. */
function applyFontScale(): void {
  const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', () => Dimensions.get('window'));
}

export function imitatePhone(): void {
  keepInputFocusOnPress();
  mapEscapeToBackButton();
  applyFontScale();
}
