import { screen } from '@testing-library/react-native';
import { buildCollection } from '../../../test/builders/collections';
import { buildEntry } from '../../../test/builders/journal';
import { buildLapsedState, buildProState, PRO_ENTITLEMENT } from '../../../test/builders/state';
import { advanceTime, renderApp } from '../../../test/drivers/app';
import { pressButton } from '../../../test/drivers/controls';
import { renderAccount } from '../../../test/drivers/flows';

async function openPaywall(billingMode) {
  const { billing } = await renderApp();
  billing.setMode(billingMode);
  await pressButton(/^Today’s meals, locked/);
  return billing;
}

async function openSubscription(state) {
  await renderAccount({ state });
  await pressButton(/Subscription/);
}

describe('PaywallScreen', () => {
  it('shows the yearly price and saving', async () => {
    await openPaywall('success');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /YearlySave 44%\$39\.99/,
    );
  });

  it('shows a skeleton while the plans load', async () => {
    await openPaywall('slow');

    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
  });

  it.each([
    ['offline', /You’re offline/],
    ['unavailable', /The store isn’t available/],
  ])('explains why the plans are missing when billing is %s', async (mode, expectedText) => {
    await openPaywall(mode);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('loads the plans on Try again', async () => {
    const billing = await openPaywall('offline');
    billing.setMode('success');
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Subscribe yearly' })).toBeEnabled();
  });

  it.each([
    ['cancelled', /You haven’t been charged/],
    ['failed', /The store couldn’t complete that/],
  ])('stays open with a message after a %s purchase', async (mode, expectedText) => {
    await openPaywall(mode);
    await pressButton('Subscribe yearly');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('disables Subscribe during a purchase', async () => {
    const billing = await openPaywall('success');
    billing.setMode('slow');
    await pressButton('Subscribe yearly');

    expect(screen.getByRole('button', { name: 'Subscribe yearly' })).toBeDisabled();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall('success');
    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/no active subscription/);
  });

  it('leads to Today after a successful restore', async () => {
    const billing = await openPaywall('success');
    billing.setSubscription(PRO_ENTITLEMENT);
    await pressButton('Restore');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('shows the end date after a cancellation in the store', async () => {
    await openSubscription(buildProState());
    await pressButton('Manage subscription');

    expect(screen.getByText(/^Ends on \d Oct 2027/)).toBeOnTheScreen();
  });

  it('tells a lapsed subscriber when Pro ended', async () => {
    await openSubscription(buildLapsedState());

    expect(screen.getByRole('alert')).toHaveTextContent(/Pro ended on \d Jan 2027/);
  });

  it('tells a lapsed subscriber that her records remain', async () => {
    const journalEntries = buildCollection(buildEntry('2027-01-02'));
    await openSubscription(buildLapsedState({ journalEntries }));

    expect(screen.getByRole('alert')).toHaveTextContent(/Your records are all still here/);
  });

  it('mentions no records to a lapsed subscriber who has none', async () => {
    await openSubscription(buildLapsedState());

    expect(screen.getByRole('alert')).not.toHaveTextContent(/records/);
  });

  it('clears the notice of an offline restore once the plans load', async () => {
    const billing = await openPaywall('offline');
    await pressButton('Restore');
    billing.setMode('success');
    await pressButton('Try again');

    expect(screen.queryByText(/You’re offline/)).toBeNull();
  });

  it('does not navigate when a purchase resolves after she has left', async () => {
    const billing = await openPaywall('success');
    billing.setMode('slow');
    await pressButton('Subscribe yearly');
    await pressButton('Not now');
    await pressButton('Account');
    await advanceTime(20_000);

    expect(screen.getByText(/^Pro yearly, renews/)).toBeOnTheScreen();
  });
});
