import {expect, test} from '../support/fixtures';
import {openClose} from '../support/review';

test('acceptance check 10: a rejected close reopens for the agent with its reason', async ({
  business,
  openApp,
}) => {
  await business.openDay();
  await business.submitDay();
  const head = await openApp(business.head.staff.phone);
  await openClose(head);

  await head.pressButton('Reject');
  await head.chooseOption('Other reason');
  await head.fillField('Note', 'The fuel bill is missing');
  await head.pressButton('Reject');
  await expect(head.getText('Sent back to Test agent')).toBeVisible();

  const agent = await openApp(business.agent.staff.phone);
  await expect(agent.getText('The fuel bill is missing')).toBeVisible();
  expect((await business.getSession()).status).toBe('open');
});
