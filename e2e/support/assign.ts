import {getRow} from './day';

export async function pickAgent(app, lineName, agentName) {
  await getRow(app, lineName).click();
  await app.page.getByRole('radio', {name: agentName}).click();
}

export const publishChanges = (app, count = 1) =>
  app.pressButton(app.t('assign.publish', {count}));
