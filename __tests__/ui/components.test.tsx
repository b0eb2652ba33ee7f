import {act, fireEvent, render, screen, userEvent} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {AccessibilityInfo, Linking, Modal} from 'react-native';
import {Avatar} from '../../src/components/Avatar';
import {Button} from '../../src/components/Button';
import {CallAgencyButton} from '../../src/components/CallAgencyButton';
import {Checkbox} from '../../src/components/Checkbox';
import {Notice} from '../../src/components/Notice';
import {SelectField} from '../../src/components/SelectField';
import {ModalSheet} from '../../src/components/Sheet';
import {TextField} from '../../src/components/TextField';
import {ToastProvider} from '../../src/components/Toast';
import {useToast} from '../../src/hooks/useToast';
import {createI18n} from '../../src/i18n';
import {ErrorBoundary} from '../../src/screens/launch/ErrorBoundary';

function renderComponent(element) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ToastProvider>{element}</ToastProvider>
    </I18nextProvider>,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

describe('Button', () => {
  it('calls onPress without the touch event', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Clock In" icon="login" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', {name: 'Clock In'}));

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Clock In" isLoading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', {name: 'Clock In', busy: true}));

    expect(onPress).not.toHaveBeenCalled();
  });
});

it.each([
  ['Maria de la Cruz', 'MC'],
  [' cher ', 'C'],
  ['𠮷田 Élodie', '𠮷É'],
])('Avatar abbreviates "%s" as %s', (name, expected) => {
  renderComponent(<Avatar name={name} />);

  expect(screen.getByText(expected, {includeHiddenElements: true})).toBeOnTheScreen();
});

it('Notice announces an error', () => {
  renderComponent(<Notice tone="error" icon="error" title="Not saved" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
});

it('TextField shows its error as an alert', () => {
  renderComponent(<TextField label="Password" error="Enter your password." />);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter your password\./);
});

it.each([
  [1, 'T1019'],
  [0, null],
])('SelectField reports row %i as %s', (index, expected) => {
  const onChange = jest.fn();
  const options = [{value: 'T1019', label: 'Personal care'}];
  renderComponent(
    <SelectField
      label="Service"
      placeholder="Choose"
      options={options}
      value={null}
      onChange={onChange}
    />,
  );
  const picker = screen.getByLabelText('Service');

  fireEvent(picker, 'change', {
    nativeEvent: {newValue: picker.props.items[index].value, newIndex: index},
  });

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('Checkbox reports the opposite of its state', async () => {
  const onChange = jest.fn();
  renderComponent(<Checkbox label="This time is right" isChecked onChange={onChange} />);

  await userEvent.press(screen.getByRole('checkbox', {checked: true}));

  expect(onChange).toHaveBeenCalledWith(false);
});

describe('ModalSheet', () => {
  it('closes with its button', async () => {
    const onClose = jest.fn();
    renderComponent(<ModalSheet title="Sign out?" onClose={onClose} />);

    await userEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("closes with Android's back button", () => {
    const onClose = jest.fn();
    renderComponent(<ModalSheet title="Sign out?" onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a toast', () => {
  function SaveButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast('Saved')} />;
  }

  beforeEach(async () => {
    renderComponent(<SaveButton />);
    await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  });

  it('is announced', () => {
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
      queue: true,
    });
  });

  it('disappears by itself', () => {
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('ErrorBoundary', () => {
  let isFailing;
  let errorSpy;
  let infoSpy;

  function UnreliableScreen() {
    if (isFailing) {
      throw new Error('Render failed');
    }
    return <Button label="Clock In" onPress={jest.fn()} />;
  }

  beforeEach(() => {
    // React reports every caught render error on the console.
    errorSpy = jest.spyOn(console, 'error').mockImplementation();
    infoSpy = jest.spyOn(console, 'info').mockImplementation();
    isFailing = true;
    renderComponent(
      <ErrorBoundary>
        <UnreliableScreen />
      </ErrorBoundary>,
    );
  });

  afterEach(() => {
    errorSpy.mockRestore();
    infoSpy.mockRestore();
  });

  it('logs the error without its message', () => {
    expect(infoSpy.mock.calls).toEqual([['Cannot render a screen: error=Error']]);
  });

  it('says that saved events are safe', () => {
    expect(
      screen.getByText('Your saved clock-ins and clock-outs are safe on this phone.'),
    ).toBeOnTheScreen();
  });

  it('renders the screen again on Try again', async () => {
    isFailing = false;

    await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

    expect(screen.getByRole('button', {name: 'Clock In'})).toBeOnTheScreen();
  });
});

describe('CallAgencyButton', () => {
  it.each([
    ['(518) 555-0142', 'tel:5185550142'],
    ['+1 518.555.0142', 'tel:+15185550142'],
    ['518-555-0142 ext. 12', 'tel:5185550142,12'],
  ])('dials %s', async (phoneNumber, expected) => {
    renderComponent(<CallAgencyButton phoneNumber={phoneNumber} />);

    await userEvent.press(screen.getByRole('button', {name: 'Call agency'}));

    expect(Linking.openURL).toHaveBeenCalledWith(expected);
  });

  it('shows the number on a device without a dialer', async () => {
    const infoSpy = jest.spyOn(console, 'info').mockImplementation();
    Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the tel scheme'));
    renderComponent(<CallAgencyButton phoneNumber="(518) 555-0142" />);

    await userEvent.press(screen.getByRole('button', {name: 'Call agency'}));

    expect(
      screen.getByText('This phone cannot make the call. The number is (518) 555-0142.'),
    ).toBeOnTheScreen();
    expect(infoSpy.mock.calls).toEqual([['Cannot open the dialer: error=Error']]);
    infoSpy.mockRestore();
  });

  it('is absent without a phone number', () => {
    renderComponent(<CallAgencyButton phoneNumber={null} />);

    expect(screen.queryByRole('button')).toBeNull();
  });
});
