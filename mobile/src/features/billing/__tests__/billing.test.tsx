import { PRODUCTS } from '@kerteriz/shared/billing';
import { act, screen } from '@testing-library/react-native';
import { createFakeStoreModule } from '../../../../test/fakeStoreModule';
import { createTestApp } from '../../../../test/testApp';
import { pressButton, pressControl } from '../../../../test/userActions';
import { createStoreBilling } from '../../../services/billing/createStoreBilling';
import { openUpgradePrompt } from '../../../stores/upgradePrompt';

const buildPurchase = (plan, isFinished = false) => ({
  id: '1',
  productId: PRODUCTS[plan].id,
  token: 'signed',
  isFinished,
});

function buildStatus(plan, store = 'apple') {
  const subscription = { store, plan, expiresAt: '2027-02-08T12:00:00Z', willRenew: true };
  return { plan, subscription: plan === 'free' ? null : subscription };
}

async function createBillingApp(plan = 'free') {
  const app = await createTestApp({ plan });
  const storeModule = createFakeStoreModule();
  app.services.createBilling = (account) => createStoreBilling(storeModule, account);
  app.api.setResponse('GET /billing', buildStatus(plan));
  app.api.setHandler('POST /billing/purchases', () => {
    app.api.setResponse('GET /billing', buildStatus('standard'));
    app.api.setResponse('GET /me', { ...app.user, plan: 'standard' });
  });
  storeModule.purchaseProduct.mockResolvedValue({ status: 'purchased', purchase: buildPurchase('standard') });
  return { ...app, storeModule };
}

describe('a purchase', () => {
  it('is bound to the user, verified by the backend and then finished', async () => {
    const { launch, api, storeModule, user } = await createBillingApp();
    await launch('/plan');

    await pressButton('Switch to Standard');

    expect(await screen.findByText(/renews on 8 February 2027/)).toBeOnTheScreen();
    expect(storeModule.purchaseProduct.mock.calls[0][0].accountId).toBe(user.id);
    expect(api.getRequests('POST /billing/purchases')[0].body).toEqual({ store: 'apple', token: 'signed' });
    expect(storeModule.finishPurchase).toHaveBeenCalledWith('1');
  });

  it('stays unfinished when the backend cannot confirm it', async () => {
    const { launch, api, storeModule } = await createBillingApp();
    api.setError('POST /billing/purchases', 'service_unavailable');
    await launch('/plan');

    await pressButton('Switch to Standard');

    expect(await screen.findByText(/Do not pay again/)).toBeOnTheScreen();
    expect(storeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it('is delivered at the next start when it was left unfinished', async () => {
    const { launch, storeModule } = await createBillingApp();
    storeModule.getPurchases.mockResolvedValue([buildPurchase('standard')]);

    await launch('/me');

    expect(await screen.findByLabelText('Tailored CVs: 0 / 30')).toBeOnTheScreen();
  });

  it('replaces the current subscription at its renewal on a downgrade', async () => {
    const { launch, api, storeModule } = await createBillingApp('pro');
    api.setResponse('POST /billing/purchases', buildStatus('pro'));
    storeModule.getPurchases.mockResolvedValue([buildPurchase('pro', true)]);
    await launch('/plan');

    await pressControl('radio', /^Standard/);
    await pressButton('Switch to Standard');

    expect(await screen.findByText('Standard starts at the next renewal')).toBeOnTheScreen();
    expect(storeModule.purchaseProduct.mock.calls[0][0].replacedPurchase).toEqual(buildPurchase('pro', true));
  });

  it('is not offered while another store renews a subscription', async () => {
    const { launch, api } = await createBillingApp('standard');
    api.setResponse('GET /billing', buildStatus('standard', 'google'));

    await launch('/plan');

    expect(await screen.findByText(/You subscribed through Google Play/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Switch to Pro' })).toBeNull();
  });

  it('is not offered when the backend has no store', async () => {
    const { launch, api } = await createBillingApp();
    api.setResponse('GET /capabilities', { stores: [], identityProviders: [] });

    await launch('/plan');

    expect(await screen.findByText(/not on sale/)).toBeOnTheScreen();
  });
});

describe('the upgrade sheet', () => {
  async function openSheet(plan, reason) {
    await (await createBillingApp(plan)).launch('/me');
    await screen.findByText('My plan');
    await act(() => openUpgradePrompt(reason));
  }

  it("offers the cheapest plan with the feature at the store's price", async () => {
    await openSheet('free', { feature: 'negotiation' });

    expect(await screen.findByText('₺399 / month')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Switch to Pro' })).toBeOnTheScreen();
  });

  it('gives the reset date when no plan offers more', async () => {
    await openSheet('standard', { meter: 'tailoredCvs' });

    expect(await screen.findByText(/No plan offers more. Your allowance resets on 1 /)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Switch to/ })).toBeNull();
  });
});
