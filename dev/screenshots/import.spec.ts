import { defineScene } from './defineScene';

const TAKEOUT_LIST = [
  'Title,Note,URL',
  'Canal kiosk,,"https://maps.google.com/?q=52.4991,13.4246"',
  '을지면옥,,https://maps.google.com/?cid=1',
  'The ramen shop behind the station,,',
].join('\n');

defineScene('import', { email: 'mei@example.com' }, async ({ page, t, capture }) => {
  await page.goto('/import');
  await page.getByText(t('transfer.import.title')).waitFor();
  await capture('import-export');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('transfer.import.choose') }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'Seoul.csv', mimeType: 'text/csv', buffer: Buffer.from(TAKEOUT_LIST) });
  const findButton = page.getByRole('button', { name: `${t('transfer.row.find')}: 을지면옥` });
  await findButton.waitFor();
  await capture('import-result');
  await findButton.click();
  await capture('import-find');
});
