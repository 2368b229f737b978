import { selectOffers } from '@/state/records/recordSelectors';
import { saveRecord } from '@/state/records/recordThunks';
import { signOut } from '@/state/session/sessionThunks';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { buildOffer } from '@test/builders';
import { startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, settleApp, type TestPhone } from '@test/testPhone';
import { createTestServices } from '@test/testServices';

let api: FakeApi;
let phone: TestPhone;
let openSocket: jest.MockedFunction<FakeApi['openSocket']>;

async function saveOfferOnAnotherPhone() {
    const otherPhone = await launchSignedInPhone(api);
    otherPhone.dispatch(saveRecord('offers', buildOffer()));
    await settleApp();
}

function getSocketHandlers() {
    return openSocket.mock.lastCall?.[1];
}

function dropConnection() {
    openSocket.mock.results.at(-1)?.value.close();
    getSocketHandlers()?.onClose();
}

beforeEach(async () => {
    api = startFakeServer();
    openSocket = jest.fn(api.openSocket);
    phone = await launchSignedInPhone(api, { ...createTestServices(api), openSocket });
});

it('connects without a token in the URL', () => {
    expect(openSocket).toHaveBeenCalledWith('wss://api.leadoff.test/ws/changes', expect.anything());
});

it('pulls an edit from another phone while the app is open', async () => {
    await saveOfferOnAnotherPhone();

    expect(phone.select(selectOffers)).toHaveLength(1);
});

it('pulls an edit that was made while the socket was lost', async () => {
    openSocket.mockImplementationOnce(() => ({ send: jest.fn(), close: jest.fn() }));
    dropConnection();
    await jest.advanceTimersByTimeAsync(2_000);
    await saveOfferOnAnotherPhone();

    dropConnection();
    await jest.advanceTimersByTimeAsync(4_000);

    expect(phone.select(selectOffers)).toHaveLength(1);
});

it('does not listen in the background', async () => {
    phone.services.appState.setForeground(false);

    await saveOfferOnAnotherPhone();

    expect(phone.select(selectOffers)).toEqual([]);
});

it('pulls on return to the foreground even if the socket cannot connect', async () => {
    phone.services.appState.setForeground(false);
    await saveOfferOnAnotherPhone();
    openSocket.mockImplementation(() => ({ send: jest.fn(), close: jest.fn() }));

    phone.services.appState.setForeground(true);
    await settleApp();

    expect(phone.select(selectOffers)).toHaveLength(1);
});

it('does not reconnect after sign-out', async () => {
    dropConnection();

    await phone.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(openSocket).toHaveBeenCalledTimes(1);
});

it.each(['not JSON', 'null', '{"type":"somethingNew"}'])('ignores the message %s', (data) => {
    expect(() => getSocketHandlers()?.onMessage(data)).not.toThrow();
});
