import { expect, test } from '../support/screenshot-test';

test.beforeEach(({ phone, t }) => phone.tapControl(t('settings.title')));

test('Settings and About', async ({ phone, t, captureScreen }) => {
  await captureScreen('settings');
  await phone.tapControl(t('settings.erase.label'));
  await captureScreen('settings-erase');
  await phone.tapControl(t('common.cancel'));

  await phone.tapControl(t('settings.about.title'));
  await captureScreen('about');
  await phone.tapControl(t('settings.about.licenses'));
  await phone.getText('@exodus/bytes').tap();
  await captureScreen('about-licenses');
});

test('Themes', async ({ phone, t, captureScreen }) => {
  await phone.getText(t('settings.colorTheme')).tap();
  await phone.tapControl(t('settings.themes.forest'), 'radio');
  await captureScreen('themes-preview');
  await phone.tapControl(t('settings.themes.plum'), 'radio');
  await phone.tapControl(t('settings.accent.custom'));
  await captureScreen('themes-accent');
});

test('Pro', async ({ phone, t, captureScreen }) => {
  const buyLabel = t('pro.buy', { price: '$9.99' });
  await phone.setOutcomes({ store: 'offline' });
  await phone.getText(t('pro.title')).tap();
  await captureScreen('pro-offline');

  await phone.setOutcomes({ store: 'success' });
  await phone.tapControl(t('pro.reloadPrice'));
  await captureScreen('pro');
  await phone.tapControl(t('pro.restore'));
  await captureScreen('pro-nothing-to-restore');

  for (const store of ['refused', 'pending', 'slow']) {
    await phone.setOutcomes({ store });
    await phone.tapControl(buyLabel);
    await captureScreen(`pro-${store}`);
  }
  await expect(phone.getText(t('pro.owned.title'))).toBeVisible();
  await captureScreen('pro-owned');
});

test('App lock', async ({ phone, t, captureScreen }) => {
  await phone.getText(t('settings.lock.label')).tap();
  await expect(phone.page.getByRole('switch')).toBeChecked();
  await phone.setOutcomes({ biometrics: 'cancelled' });
  await phone.launchApp();
  await captureScreen('lock');
});
