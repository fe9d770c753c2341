import { defineScene, type SceneContext } from './defineScene';

const TAKEOUT_LIST = [
  'Title,Note,URL',
  'Canal kiosk,,"https://maps.google.com/?q=52.4991,13.4246"',
  '을지면옥,Cold noodles. Closed on Sundays.,https://maps.google.com/?cid=1',
  'The ramen shop behind the station,,',
  ',,"https://www.google.com/maps/search/37.57,126.9996"',
].join('\n');

async function chooseFile({ page, t }: SceneContext, content: string): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('transfer.import.choose') }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name: 'Seoul.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

defineScene('import', { email: 'mei@example.com' }, async (context) => {
  const { page, t, capture } = context;
  await page.goto('/import');
  await page.getByText(t('transfer.import.title')).waitFor();
  await capture('import-export');
  await chooseFile(context, 'a,b');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('import-refused');

  await page.route('**/bookmark-imports/*', async (route) => {
    const response = await route.fetch();
    const progress = { status: 'running', rowCount: 1240, processedCount: 500 };
    await route.fulfill({ response, json: { ...((await response.json()) as object), ...progress } });
  });
  await chooseFile(context, TAKEOUT_LIST);
  await page.getByRole('heading', { name: t('transfer.progress.title') }).waitFor();
  await capture('import-progress', { isLoadingExpected: true });
  await page.unroute('**/bookmark-imports/*');

  const findButton = page.getByRole('button', { name: `${t('transfer.row.find')}: 을지면옥` });
  await findButton.waitFor();
  await capture('import-result');
  await findButton.click();
  await capture('import-find');
});
