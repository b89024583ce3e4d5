import { flip } from '../toggle';

test('a refresh that brings the old state while a tap is being saved does not undo it', async () => {
  let isShownOn = false;
  const save = jest.fn().mockResolvedValue();

  const flipping = flip({
    subject: {},
    isShownOn: () => isShownOn,
    show: isOn => (isShownOn = isOn),
    save,
  });
  isShownOn = false;
  await flipping;

  expect(save.mock.calls).toEqual([[true]]);
  expect(isShownOn).toBe(true);
});
