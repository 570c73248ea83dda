import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { toMapRegion } from '@/lib/map/map-region';
import type { MapMarker, MapViewProps } from '@/lib/services/map-view';
import { renderWithProviders } from '@/tests/support/render';

import { DeviceMapView } from './DeviceMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-file-system', () => {
  class UnpackedEntry {
    uri = 'file:///Library/My%20Caches/map-tiles/light/';
    exists = true;
    text = async () => jest.requireActual('@/assets/map/manifest.json').version;
  }
  return { File: UnpackedEntry, Directory: UnpackedEntry, Paths: {} };
});
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  if (jest.requireActual('react-native').Platform.OS === 'android') {
    throw new Error('react-native-maps is not linked on Android');
  }
  const mockNativeView = (testID: string) =>
    class MockNativeView extends Component {
      animateToRegion = mockAnimateToRegion;
      render = () => createElement('View', { ...this.props, testID });
    };
  return {
    __esModule: true,
    default: mockNativeView('native-map'),
    UrlTile: mockNativeView('url-tile'),
    Circle: mockNativeView('circle'),
    Marker: mockNativeView('marker'),
  };
});

const center = { lat: 45.8, lon: 4.6 };
const viewport = { center, zoom: 11, width: 358, height: 300 };
const pin: MapMarker = {
  id: 'pin',
  coordinate: center,
  size: { width: 44, height: 44 },
  content: <View />,
  accessibilityLabel: 'Les Tilleuls',
};

function createMap(props: Partial<MapViewProps> = {}) {
  return (
    <DeviceMapView
      viewport={viewport}
      scheme="light"
      markers={[]}
      onCameraChange={jest.fn()}
      {...props}
    />
  );
}

async function renderMap(props?: Partial<MapViewProps>) {
  renderWithProviders(createMap(props));
  await screen.findAllByTestId(/url-tile|map-tile/, { includeHiddenElements: true });
}

function dragRight(gestureTestId: string) {
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: 100, translationY: 0 },
      { state: State.END, translationX: 100, translationY: 0 },
    ]),
  );
}

/** 100 points at zoom 11. */
const DRAGGED_DEGREES = (100 * 360) / (512 * 2 ** 11);

test('reports a press on a pin', async () => {
  const onPress = jest.fn();
  await renderMap({ markers: [{ ...pin, onPress }] });

  fireEvent.press(screen.getByRole('button', { name: 'Les Tilleuls' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('replaces Apple’s map with the tiles at a plain local path', async () => {
    await renderMap();

    expect(screen.getByTestId('url-tile').props).toMatchObject({
      offlineMode: true,
      shouldReplaceMapContent: true,
      maximumNativeZ: 9,
      tileCachePath: '/Library/My Caches/map-tiles/light',
    });
  });

  test('gives the circle its radius in metres', async () => {
    await renderMap({ circle: { center, radiusKm: 25, strokeColor: 'blue', fillColor: 'blue' } });

    expect(screen.getByTestId('circle').props.radius).toBe(25_000);
  });

  test('reports the camera of the region that MapKit shows', async () => {
    const onCameraChange = jest.fn();
    await renderMap({ onCameraChange });

    fireEvent(
      screen.getByTestId('native-map'),
      'regionChangeComplete',
      toMapRegion({ ...viewport, zoom: 8 }),
    );

    expect(onCameraChange).toHaveBeenCalledWith({ center, zoom: expect.closeTo(8) });
  });

  test('animates to a new viewport', async () => {
    await renderMap();
    const widerViewport = { ...viewport, zoom: 8 };

    screen.rerender(createMap({ viewport: widerViewport }));

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
      toMapRegion(widerViewport),
      expect.any(Number),
    );
  });

  test('reports where a pin is dropped', async () => {
    const onDragEnd = jest.fn();
    await renderMap({ markers: [{ ...pin, onDragEnd }] });

    fireEvent(screen.getByTestId('marker'), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: 45, longitude: 5 } },
    });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 45, lon: 5 });
  });
} else {
  test('draws the unpacked tile files', async () => {
    await renderMap();

    const sources = screen
      .getAllByTestId('map-tile', { includeHiddenElements: true })
      .flatMap((tile) => tile.props.source);

    expect(sources).toContainEqual({
      uri: 'file:///Library/My%20Caches/map-tiles/light/9/262/182',
    });
  });

  test('reports the camera after a pan', async () => {
    const onCameraChange = jest.fn();
    await renderMap({ onCameraChange });

    dragRight('map-pan');

    const expectedCenter = {
      lat: expect.closeTo(center.lat, 4),
      lon: expect.closeTo(center.lon - DRAGGED_DEGREES, 4),
    };
    await waitFor(() =>
      expect(onCameraChange).toHaveBeenCalledWith({ center: expectedCenter, zoom: 11 }),
    );
  });

  test('reports where a pin is dropped', async () => {
    const onDragEnd = jest.fn();
    await renderMap({ markers: [{ ...pin, onDragEnd }] });

    dragRight('marker-drag');

    const expectedCoordinate = {
      lat: expect.closeTo(center.lat, 4),
      lon: expect.closeTo(center.lon + DRAGGED_DEGREES, 4),
    };
    await waitFor(() => expect(onDragEnd).toHaveBeenCalledWith(expectedCoordinate));
  });
}
