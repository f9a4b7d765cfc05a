import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { locationProvider } from './locationProvider';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { requestAuthorization: jest.fn(), getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 },
}));

const { requestAuthorization, getCurrentPosition } = jest.mocked(Geolocation);
const LOCATED = { status: 'located', point: { lat: 38.7, lng: -9.1 } };

function failPosition(code) {
  getCurrentPosition.mockImplementation((_, onError) => onError({ code, message: '' }));
}

beforeEach(() => {
  requestAuthorization.mockResolvedValue('granted');
  getCurrentPosition
    .mockReset()
    .mockImplementation(onPosition => onPosition({ coords: { latitude: 38.7, longitude: -9.1 } }));
});

describe('locationProvider on iOS', () => {
  it('reads the position with when-in-use authorization', async () => {
    expect(await locationProvider.requestLocation()).toEqual(LOCATED);
    expect(requestAuthorization).toHaveBeenCalledWith('whenInUse');
  });

  it('limits the wait and the age of the position', async () => {
    await locationProvider.requestLocation();

    expect(getCurrentPosition.mock.calls[0][2]).toMatchObject({
      timeout: 15_000,
      maximumAge: 30_000,
    });
  });

  it.each([
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'servicesOff'],
  ])('reports the authorization %s as %s without reading a position', async (result, status) => {
    requestAuthorization.mockResolvedValue(result);

    expect(await locationProvider.requestLocation()).toEqual({ status });
    expect(getCurrentPosition).not.toHaveBeenCalled();
  });

  it.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
    [-1, 'unavailable'],
  ])('reports error code %d as %s', async (code, status) => {
    failPosition(code);

    expect(await locationProvider.requestLocation()).toEqual({ status });
  });
});

describe('locationProvider on Android', () => {
  function setPermissions(fine, coarse) {
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    });
  }

  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  it('accepts the approximate location alone', async () => {
    setPermissions('denied', 'granted');

    expect(await locationProvider.requestLocation()).toEqual(LOCATED);
  });

  it('reports a permanent refusal as denied', async () => {
    setPermissions('never_ask_again', 'never_ask_again');

    expect(await locationProvider.requestLocation()).toEqual({ status: 'denied' });
  });

  it('reports a missing provider as servicesOff', async () => {
    setPermissions('granted', 'granted');
    failPosition(2);

    expect(await locationProvider.requestLocation()).toEqual({ status: 'servicesOff' });
  });
});
