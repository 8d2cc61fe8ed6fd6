export async function pickFile(app, buttonLabel, content, name) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonLabel);
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function openImport(app) {
  await app.openTab(app.t('tabs.customers'));
  await app.pressButton(app.t('import.title'));
  return app;
}

export async function openReconciliation(app) {
  await app.pressButton(app.t('dashboard.reports'));
  await app.getText(app.t('reconciliation.title')).click();
  return app;
}

export const pickLoanFile = (app, content, name = 'line-book-2027.xlsx') =>
  pickFile(app, app.t('import.chooseFile'), content, name);

export const pickStatement = (app, content, name = 'statement.csv') =>
  pickFile(app, app.t('reconciliation.chooseStatement'), content, name);
