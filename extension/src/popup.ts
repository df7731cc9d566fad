import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

import { watchIsEnabled, writeIsEnabled } from './enabledSetting';
import { sendPageRequest } from './pageRequest';

function getElement<Type extends HTMLElement>(selector: string): Type {
  const element = document.querySelector<Type>(selector);
  if (!element) throw new Error(`No element of popup.html matches ${selector}`);
  return element;
}

document.fonts.add(new FontFace('Nunito', `url(${Nunito_500Medium})`, { weight: '500' }));
document.fonts.add(new FontFace('Nunito', `url(${Nunito_800ExtraBold})`, { weight: '800' }));

const enabledSwitch = getElement<HTMLInputElement>('#switch');
enabledSwitch.addEventListener('change', () => void writeIsEnabled(enabledSwitch.checked));
watchIsEnabled((isEnabled) => {
  enabledSwitch.checked = isEnabled;
  getElement('#switch-description').textContent = isEnabled
    ? 'On. Bluesky posts, profiles and invites open in the app.'
    : 'Off. Bluesky posts, profiles and invites open on the web.';
});

const openPageButton = getElement('#open-page');
openPageButton.addEventListener('click', () => {
  void sendPageRequest('openInApp').then(() => window.close());
});
void sendPageRequest('canOpenInApp').then((canOpenInApp) => {
  openPageButton.hidden = !canOpenInApp;
});
