import { JOLIET } from '@detention/core/testing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { DateTimeInput, hasNativeMap, HtmlView, SiteMap } from '@/device/views';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('react-native-modal-datetime-picker', () =>
  jest.requireActual('react-native-modal-datetime-picker/src/DateTimePickerModal.android'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const propsOf = (type: string) => screen.UNSAFE_getByType(type as never).props;

afterEach(() => jest.restoreAllMocks());

describe('the date and time input on Android', () => {
  const answer = (type: string, utc?: string) =>
    act(() => propsOf('NativePicker').onChange({ type }, utc && new Date(utc)));

  function openPicker() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onChange = jest.fn();
    const value = { year: 2027, month: 1, day: 5, hour: 23, minute: 30, second: 12 };
    render(
      <DateTimeInput label="When" mode="datetime" value={value} defaultValue={value} onChange={onChange} isDark />,
    );
    fireEvent.press(screen.getByText('Jan 5, 2027, 11:30 PM'));
    return onChange;
  }

  it('joins its two dialogs in UTC, so even an hour that the phone skips can be picked', () => {
    const onChange = openPicker();
    expect(propsOf('NativePicker')).toMatchObject({ mode: 'date', timeZoneName: 'UTC' });
    answer('set', '2027-03-14T23:30:00Z');
    expect(propsOf('NativePicker')).toMatchObject({ mode: 'time', value: new Date('2027-03-14T23:30:00Z') });
    answer('set', '2027-03-14T02:30:00Z');
    expect(onChange.mock.calls).toEqual([[{ year: 2027, month: 3, day: 14, hour: 2, minute: 30, second: 0 }]]);
  });

  it('changes nothing when the second dialog is dismissed', () => {
    const onChange = openPicker();
    answer('set', '2027-03-14T23:30:00Z');
    answer('dismissed');
    expect(onChange).not.toHaveBeenCalled();
  });
});

it('mounts no map in a build without a key', () => {
  render(<SiteMap pin={JOLIET} markers={[]} pinColor="green" markerColor="blue" />);
  expect([hasNativeMap, screen.toJSON()]).toEqual([false, null]);
});

it('shows a document with scripts off, and opens its web links outside', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<HtmlView title="Invoice" html="<html><head></head><body></body></html>" />);
  const { javaScriptEnabled, onShouldStartLoadWithRequest } = propsOf('WebView');
  const loads = ['about:blank', 'https://pay.example.com/proof/x', 'tel:5550100'].map((url) =>
    onShouldStartLoadWithRequest({ url }),
  );
  expect([javaScriptEnabled, loads]).toEqual([false, [true, false, false]]);
  expect(openURL.mock.calls).toEqual([['https://pay.example.com/proof/x']]);
});
