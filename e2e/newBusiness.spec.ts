import {pickAgent, publishChanges} from './support/assign';
import {getFigure, openVisit} from './support/collection';
import {fillLoanAmounts} from './support/customers';
import {chooseDaySection, getRow, openSyncScreen} from './support/day';
import {expect, test} from './support/fixtures';
import {
  approveClose,
  openClose,
  pressCard,
  submitClose,
} from './support/review';
import {openSetting} from './support/settings';

const OWNER_PHONE = '98400 11111';
const HEAD_PHONE = '98400 22222';
const AGENT_PHONE = '98400 33333';

async function createBusiness(owner) {
  await owner.chooseLanguage();
  await owner.submitCode(OWNER_PHONE);
  await owner.fillField('Business name', 'Vetri Finance');
  await owner.fillField('Your name', 'Vetri');
  await owner.pressButton('Create business');
}

async function addFirstLoan(owner) {
  await owner.pressButton('Add a line');
  await owner.fillField('Line name', 'Market line');
  await owner.pressButton('Save line');
  await owner.pressButton('Add a customer');
  await owner.fillField('Name', 'Meena Stores');
  await owner.pressButton('Save and add loan');
  await fillLoanAmounts(owner, {
    principal: '4000',
    totalPayable: '5000',
    instalment: '500',
  });
  await owner.pressButton('Save loan');
}

async function submitInvitation(owner, name, phone, role) {
  await owner.fillField('Name', name);
  await owner.fillField('Mobile number', phone);
  await owner.chooseOption(role);
  await owner.pressButton('Add to staff');
  await owner.pressButton('Send by WhatsApp');
}

async function inviteStaff(owner) {
  await owner.pressButton('Invite an agent');
  await submitInvitation(owner, 'Murugan', AGENT_PHONE, /^Collection agent/);
  await openSetting(owner, 'Staff');
  await owner.pressButton('Invite staff');
  await submitInvitation(owner, 'Kavitha', HEAD_PHONE, /^Collection head/);
  await owner.pressButton('Back');
}

async function assignLine(owner) {
  await owner.openTab('Dashboard');
  await owner.pressButton('Assign lines');
  await pickAgent(owner, 'Market line', 'Murugan');
  await publishChanges(owner);
  await owner.openTab('Dashboard');
  await expect(getRow(owner, 'Murugan')).toContainText('Day not opened');
}

async function collectPartialPayment(agent) {
  await agent.pressButton('Open day');
  await agent.fillField('Opening cash', '1000');
  await agent.pressButton('Open with ₹1,000.00');
  await openVisit(agent);
  await agent.chooseOption('Partial');
  await agent.fillField('Amount', '200');
  await agent.pressButton('Save ₹200.00 cash');
}

async function rejectClose(head) {
  await openClose(head, 'Murugan');
  await head.pressButton('Reject');
  await head.chooseOption('An entry is wrong or missing');
  await head.pressButton('Reject');
  await expect(head.getText('Sent back to Murugan')).toBeVisible();
}

async function syncNow(app) {
  await openSyncScreen(app);
  await app.pressButton('Sync now');
  await app.pressButton('Back');
}

async function replaceWithFullPayment(agent) {
  await agent.pressButton('Correct and resubmit');
  await chooseDaySection(agent, 'entries');
  await getRow(agent, 'Meena Stores').click();
  await agent.pressButton(agent.t('receipt.voidLink'));
  await agent.chooseOption('Wrong amount');
  await agent.pressButton('Void entry');
  await agent.pressButton('Record again');
  await agent.pressButton('Save ₹500.00 cash');
  await agent.pressButton('Back');
}

async function voidApprovedEntry(owner) {
  await openClose(owner, 'Murugan', 'approved');
  await pressCard(owner, /Meena Stores.*₹500\.00/);
  await owner.pressButton('Void entry');
  await owner.chooseOption('Wrong customer');
  await owner.pressButton('Void entry');
  await expect(owner.getText('Void this entry?')).toBeHidden();
  await owner.pressButton('Close');
}

test('a new business runs from its creation to a void after approval', async ({
  openApp,
}) => {
  test.slow();
  const owner = await openApp();
  await createBusiness(owner);
  await addFirstLoan(owner);
  await inviteStaff(owner);
  await assignLine(owner);

  const agent = await openApp(AGENT_PHONE);
  await collectPartialPayment(agent);
  // The owner's app gets no input, so only its poll can show the payment.
  await expect(getFigure(owner, 'Cash')).toContainText('₹200.00');

  await agent.pressButton('Close day');
  await submitClose(agent, '1200');
  const head = await openApp(HEAD_PHONE);
  await rejectClose(head);

  await agent.openTab('Today');
  await syncNow(agent);
  await expect(agent.getText('An entry is wrong or missing')).toBeVisible();
  await replaceWithFullPayment(agent);
  await chooseDaySection(agent, 'close');
  await submitClose(agent, '1500');

  await expect(getFigure(head, 'Counted')).toContainText('₹1,500.00');
  await approveClose(head);
  await expect(head.getText('Murugan’s day approved')).toBeVisible();

  await voidApprovedEntry(owner);
  await expect(owner.getText('Changes after approval')).toBeVisible();
  await owner.pressButton('Back');
  await owner.openTab('Customers');
  await expect(getRow(owner, 'Meena Stores')).toContainText('₹5,000.00');
});
