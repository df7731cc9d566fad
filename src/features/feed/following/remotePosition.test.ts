import { chooseRemoteAction } from './remotePosition';

const local = { deviceId: 'device-1', updatedAt: '2027-01-02T10:00:00.000Z' };
const context = { local, lastRemoteUpdatedAt: null, deviceId: 'device-1', hasScrolled: false };

it("ignores this device's own write whose response was lost", () => {
  expect(chooseRemoteAction(local, context)).toBe('ignore');
});

it('follows a newer position from a device with the same deviceId', () => {
  const remote = { ...local, updatedAt: '2027-01-02T11:00:00.000Z' };

  expect(chooseRemoteAction(remote, context)).toBe('jump');
});
