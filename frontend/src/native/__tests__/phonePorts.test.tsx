import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { onEachPlatform } from '../../../../test/support/phone/platforms';
import { holdScreenGuard } from '../../shared/services/screenGuardService';
import { phonePorts } from '../phonePorts';
import NativeScreenGuard from '../specs/NativeScreenGuard';

jest.mock('../specs/NativeScreenGuard', () => ({ setEnabled: jest.fn(), onScreenshot: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'SystemDatePicker');
// Jest resolves the iOS file of a library whatever `Platform.OS` says.
jest.mock('react-native-modal-datetime-picker', () => ({
  __esModule: true,
  get default() {
    const { OS } = require('react-native').Platform;
    return require(`react-native-modal-datetime-picker/src/DateTimePickerModal.${OS}`)
      .DateTimePickerModal;
  },
}));
// These have tests of their own.
jest.mock('../filePicker', () => ({}));
jest.mock('../gallery', () => ({}));
jest.mock('../imageEditor', () => ({}));
jest.mock('../localFiles', () => ({}));
jest.mock('../socialSignIn', () => ({ createSocialSignIn: jest.fn() }));

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

onEachPlatform(os => {
  test('the screen stays guarded until the last of two stacked works closes', () => {
    const closeFirst = holdScreenGuard(phonePorts.screenGuard);
    const closeSecond = holdScreenGuard(phonePorts.screenGuard);

    closeSecond();
    expect(NativeScreenGuard.setEnabled).not.toHaveBeenCalledWith(false);
    closeFirst();
    expect(NativeScreenGuard.setEnabled).toHaveBeenLastCalledWith(false);
  });

  test('listening for screenshots can be stopped', () => {
    const [listener, remove] = [jest.fn(), jest.fn()];
    NativeScreenGuard.onScreenshot.mockReturnValue({ remove });

    const stop = phonePorts.screenGuard.onScreenshot(listener);
    expect(NativeScreenGuard.onScreenshot).toHaveBeenCalledWith(listener);
    stop();
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('sharing sends text and nothing else', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await phonePorts.shareSheet.open('Moon meguri://works/1');

    expect(share).toHaveBeenCalledWith({ message: 'Moon meguri://works/1' });
  });

  test("the settings are the system's", async () => {
    await phonePorts.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the date picker confirms the chosen day, and can be cancelled', () => {
    const [today, chosen] = [new Date(2030, 0, 1), new Date(2030, 0, 9)];
    const [onConfirm, onCancel] = [jest.fn(), jest.fn()];
    const labels = { title: '締切', confirm: '決定', cancel: 'キャンセル' };
    const props = { date: today, minimumDate: today, labels, onConfirm, onCancel };
    render(<phonePorts.DatePicker isOpen locale="ja" {...props} />);
    const picker = screen.getByLabelText('締切');
    expect(picker.props).toMatchObject({ mode: 'date', minimumDate: today, locale: 'ja' });

    fireEvent(picker, 'change', { type: 'set' }, chosen);
    if (os === 'ios') {
      fireEvent.press(screen.getByText('決定'));
      fireEvent.press(screen.getByText('キャンセル'));
    } else {
      fireEvent(picker, 'change', { type: 'dismissed' });
    }

    expect(onConfirm.mock.calls).toEqual([[chosen]]);
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
