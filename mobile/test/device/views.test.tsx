import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { WebView } from 'react-native-webview';
import { camera } from '../../src/device/camera';
import { DatePicker } from '../../src/device/date-picker';
import { PinMap } from '../../src/device/map';
import { WebPage } from '../../src/device/web-page';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-camera', () => ({
  CameraView: jest.fn(),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Marker: jest.fn(),
}));
jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const propsOf = (view) => view.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('the camera', () => {
  test('looks at its permission without asking for it', async () => {
    ExpoCamera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await camera.hasPermission()).toBe(true);
    expect(ExpoCamera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports a permission that was refused for good', async () => {
    ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    });
    expect(await camera.requestPermission()).toBe(false);
  });

  test('saves a photo without decoding it', async () => {
    const shutter = createRef();
    const takePictureAsync = jest.fn().mockResolvedValue({ uri: 'file:///rug.jpg' });
    await render(<camera.Viewfinder ref={shutter} />);
    propsOf(CameraView).ref.current = { takePictureAsync };
    expect(await shutter.current.takePhoto()).toBe('file:///rug.jpg');
    expect(takePictureAsync).toHaveBeenCalledWith(
      expect.objectContaining({ skipProcessing: true }),
    );
  });

  test('passes on the text of a QR code', async () => {
    const onScan = jest.fn();
    await render(<camera.Scanner onScan={onScan} />);
    propsOf(CameraView).onBarcodeScanned({ type: 'qr', data: 'yedina://qr/1' });
    expect(onScan).toHaveBeenCalledWith('yedina://qr/1');
  });
});

describe('the date picker', () => {
  const calendar = () => propsOf(isAndroid ? DateTimePickerAndroid.open : DateTimePicker);
  const picker = (onChoose = jest.fn()) => (
    <DatePicker
      day="2027-12-20"
      earliestDay="2027-12-01"
      locale="fr"
      onChoose={onChoose}
      onDismiss={jest.fn()}
    />
  );

  test('opens on the given days as the phone’s own time zone has them', async () => {
    await render(picker());
    expect(calendar()).toMatchObject({
      value: new Date(2027, 11, 20),
      minimumDate: new Date(2027, 11, 1),
    });
  });

  test('gives the day that was chosen', async () => {
    const onChoose = jest.fn();
    await render(picker(onChoose));
    calendar().onValueChange({}, new Date(2028, 0, 5));
    expect(onChoose).toHaveBeenCalledWith('2028-01-05');
  });

  test('opens Android’s dialog once, however often the form renders', async () => {
    const { rerender } = await render(picker());
    await rerender(picker());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test('closes Android’s dialog when the form goes away', async () => {
    const { unmount } = await render(picker());
    await unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});

describe('the map', () => {
  const nabeul = { lat: 36.45, lng: 10.73 };
  const pins = [{ ...nabeul, id: 'nour', name: 'Atelier Nour' }];
  const showMap = (listeners) =>
    render(<PinMap centre={nabeul} radiusKm={111} pins={pins} pinColour="brown" {...listeners} />);

  test('shows the radius on each side of its centre', async () => {
    await showMap();
    expect(propsOf(MapView).region).toEqual({
      latitude: 36.45,
      longitude: 10.73,
      latitudeDelta: 2,
      longitudeDelta: 2,
    });
  });

  test('gives the place that was tapped', async () => {
    const onPlacePress = jest.fn();
    await showMap({ onPlacePress });
    propsOf(MapView).onPress({ nativeEvent: { coordinate: { latitude: 36, longitude: 10 } } });
    expect(onPlacePress).toHaveBeenCalledWith({ lat: 36, lng: 10 });
  });

  test('gives the pin whose name was tapped', async () => {
    const onPinPress = jest.fn();
    await showMap({ onPinPress });
    propsOf(Marker).onCalloutPress();
    expect(onPinPress).toHaveBeenCalledWith('nour');
  });
});

describe('a web page', () => {
  const listeners = { onReturn: jest.fn(), onFailure: jest.fn() };
  const mayLoad = (url) => propsOf(WebView).onShouldStartLoadWithRequest({ url });

  beforeEach(() =>
    render(
      <WebPage url="https://pay.example/1" returnLink="yedina://payment-return" {...listeners} />,
    ),
  );

  test.each(['https://bank.example/3ds', 'about:blank'])('may go on to %s', (url) => {
    expect(mayLoad(url)).toBe(true);
  });

  test.each(['intent://pay', 'tel:71000000', 'yedina://qr/1'])('ignores a link to %s', (url) => {
    expect(mayLoad(url)).toBe(false);
    expect(listeners.onReturn).not.toHaveBeenCalled();
  });

  test('lets the library hand no link to another app', () => {
    expect(propsOf(WebView).originWhitelist).toEqual(['*']);
  });

  test('reports the return link without loading it', () => {
    expect(mayLoad('yedina://payment-return?reference=1')).toBe(false);
    expect(listeners.onReturn).toHaveBeenCalledTimes(1);
  });

  test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'reports %s as a failure',
    (event) => {
      propsOf(WebView)[event]();
      expect(listeners.onFailure).toHaveBeenCalledTimes(1);
    },
  );
});
